import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { IconButton, type IconButtonProps } from '../primitives/IconButton';
import { getPressAnchor } from './menu-trigger';
import { showMenu, type MenuAction } from './show-menu';

interface MenuButtonProps extends Pick<IconButtonProps, 'label' | 'color' | 'feedback'> {
  actions: MenuAction[];
}

export function MenuButton({ label, actions, ...buttonProps }: MenuButtonProps): ReactNode {
  return (
    <IconButton
      label={label}
      icon={Ellipsis}
      color="secondaryText"
      {...buttonProps}
      onPress={(event) => showMenu({ label, anchor: getPressAnchor(event), actions })}
    />
  );
}
