import type { Href } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconGlyph } from '@/components/primitives/Icon';
import { unseenMissedCallCount$ } from '@/state/calls/call-store';
import { unreadTotal$ } from '@/state/chats';
import { invitationCount$ } from '@/state/groups/invitation-count';

export interface TabDefinition {
  label: string;
  href: Href & string;
  icon: IconGlyph;
  /** First path segments of the screens that belong to the tab. */
  sections: string[];
  /** Reads observables. */
  getBadgeCount?(): number;
}

export const TABS: TabDefinition[] = [
  {
    label: 'Chats',
    href: '/',
    icon: MessageCircle,
    sections: ['', 'chat', 'new-chat', 'archived'],
    getBadgeCount: () => unreadTotal$.get(),
  },
  {
    label: 'Calls',
    href: '/calls',
    icon: Phone,
    sections: ['calls', 'call'],
    getBadgeCount: () => unseenMissedCallCount$.get(),
  },
  { label: 'Feed', href: '/feed', icon: Newspaper, sections: ['feed', 'post', 'story', 'compose', 'user'] },
  {
    label: 'Groups',
    href: '/groups',
    icon: UsersRound,
    sections: ['groups', 'group', 'invite', 'invitations'],
    getBadgeCount: () => invitationCount$.get(),
  },
  { label: 'Me', href: '/me', icon: CircleUserRound, sections: ['me', 'settings', 'albums', 'vault'] },
];

/** The first path segment. A group's info screens open from its chat, so they count as `chat`. */
export function getSection(pathname: string): string {
  const [, section = '', , childSegment] = pathname.split('/');
  return section === 'group' && childSegment ? 'chat' : section;
}

export function isTabActive({ sections }: TabDefinition, pathname: string): boolean {
  return sections.includes(getSection(pathname));
}
