import type { ReactNode } from 'react';
import { SIZES } from '@/constants/layout';
import { isPublicGroup, type ForwardTarget } from '@/lib/forwarding/forward-targets';
import { CheckIndicator } from '../forms/CheckIndicator';
import { ListRow } from '../layout/ListRow';
import { ConversationAvatar } from '../people/Avatar';
import { ProfileRow } from '../people/ProfileRow';

interface ForwardTargetRowProps {
  target: ForwardTarget;
  isSelected: boolean;
  onPress(): void;
}

export function ForwardTargetRow({ target, isSelected, onPress }: ForwardTargetRowProps): ReactNode {
  const checkboxProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailing: <CheckIndicator isChecked={isSelected} />,
    onPress,
  } as const;
  if (target.kind === 'person') return <ProfileRow profile={target.profile} {...checkboxProps} />;

  const { conversation } = target;
  if (conversation.kind === 'direct') return <ProfileRow profile={conversation.peer} {...checkboxProps} />;
  return (
    <ListRow
      title={conversation.group.name}
      subtitle={isPublicGroup(conversation) ? 'Public group' : undefined}
      leading={<ConversationAvatar conversation={conversation} size={SIZES.touchTarget} />}
      {...checkboxProps}
    />
  );
}
