import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { StatusView } from '@/components/layout/StatusView';
import { SIZES } from '@/constants/layout';

interface PinScreenProps {
  title: string;
  description?: string;
  children: ReactNode;
}

/** The frame of set-up and unlocking. Its content sits at the top, clear of the keypad. */
export function PinScreen({ title, description, children }: PinScreenProps): ReactNode {
  return (
    <ScrollScreen title="Vault" backHref="/me">
      <View>
        <StatusView icon={LockKeyhole} title={title} description={description} />
      </View>
      <View style={styles.form}>{children}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ form: { alignItems: 'center', gap: 8, paddingHorizontal: SIZES.gutter } });
