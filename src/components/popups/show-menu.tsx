import type { ReactNode } from 'react';
import { View } from 'react-native';
import { showPopup, type ClosePopup } from '@/state/popups';
import { showErrorToast } from '@/state/toast';
import { ListRow } from '../layout/ListRow';
import type { IconGlyph } from '../primitives/Icon';
import type { Anchor } from './menu-trigger';
import { Popover } from './Popover';

export interface MenuAction {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onSelect(): unknown;
}

interface MenuOptions {
  label: string;
  anchor: Anchor;
  actions: MenuAction[];
  /** Content above the actions, such as a row of reactions. */
  renderHeader?(close: ClosePopup<Pick<MenuAction, 'onSelect'>>): ReactNode;
}

/** Resolves once the chosen action has run. A failure of the action is shown as a toast. */
export async function showMenu({ label, anchor, actions, renderHeader }: MenuOptions): Promise<void> {
  const selection = await showPopup<Pick<MenuAction, 'onSelect'>>(label, (close) => (
    <Popover anchor={anchor} onDismiss={() => close(null)}>
      {renderHeader?.(close)}
      <View role="menu" aria-label={label}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            role="menuitem"
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            onPress={() => close(action)}
          />
        ))}
      </View>
    </Popover>
  ));
  try {
    await selection?.onSelect();
  } catch (error) {
    showErrorToast(error);
  }
}
