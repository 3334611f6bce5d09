import { router } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';

export function ChatNotFound(): ReactNode {
  return (
    <Screen title="Chat" backHref="/">
      <StatusView
        icon={MessageCircleOff}
        title="This chat isn't on this device"
        action={{ label: 'Go to Chats', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
