import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Header } from '@/components/layout/Header';
import { StatusView } from '@/components/layout/StatusView';
import { useServices } from '@/state/services';
import { takeOverSession } from '@/state/session/startup';

export function StartupProblem({ status }: { status: 'openElsewhere' | 'startupFailed' }): ReactNode {
  const services = useServices();
  return (
    <View role="main" style={styles.page}>
      <Header title="Fernline" />
      {status === 'openElsewhere' ? (
        <StatusView
          icon={AppWindow}
          title="Fernline is open in another tab"
          description="It can run in one tab at a time."
          action={{ label: 'Use here', onPress: () => takeOverSession(services) }}
        />
      ) : (
        <StatusView
          icon={HardDrive}
          title="Fernline couldn't start"
          description="Check that this device has free space and allows site storage. Your messages haven't been changed."
          action={{ label: 'Try again', onPress: () => reloadAppAsync() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  page: { flex: 1, paddingTop: runtime.insets.top },
}));
