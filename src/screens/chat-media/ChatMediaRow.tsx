import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/layout/ListRow';

export function ChatMediaRow({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <ListRow icon={Images} title="Chat media" onPress={() => router.push(`/chat/${conversationId}/media`)} />
  );
}
