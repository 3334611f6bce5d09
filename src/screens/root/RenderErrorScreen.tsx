import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { StatusView } from '@/components/layout/StatusView';

/** Replaces the whole app after a component has thrown. */
export function RenderErrorScreen(): ReactNode {
  return (
    <View role="main" style={styles.page}>
      <StatusView
        icon={CircleAlert}
        title="Something went wrong"
        description="Your messages are still on this device."
        action={{ label: 'Restart Fernline', onPress: () => reloadAppAsync() }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ page: { flex: 1, backgroundColor: theme.colors.page } }));
