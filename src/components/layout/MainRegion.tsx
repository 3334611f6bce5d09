import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** The page's one `main` landmark. Its children are laid out side by side. */
export function MainRegion({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="main" style={styles.region}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ region: { flex: 1, flexDirection: 'row' } });
