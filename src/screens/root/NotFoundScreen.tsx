import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { MainRegion } from '@/components/layout/MainRegion';
import { Screen } from '@/components/layout/Screen';
import { StatusView } from '@/components/layout/StatusView';

export function NotFoundScreen(): ReactNode {
  return (
    <MainRegion>
      <Screen title="Page not found">
        <StatusView
          icon={Compass}
          title="There's nothing at this address"
          action={{ label: 'Go to Chats', onPress: () => router.replace('/') }}
        />
      </Screen>
    </MainRegion>
  );
}
