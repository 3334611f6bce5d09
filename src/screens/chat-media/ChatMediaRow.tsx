import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { NavigationRow } from '@/components/layout/NavigationRow';

export function ChatMediaRow({ conversationId }: { conversationId: string }): ReactNode {
  return <NavigationRow icon={Images} title="Chat media" href={`/chat/${conversationId}/media`} />;
}
