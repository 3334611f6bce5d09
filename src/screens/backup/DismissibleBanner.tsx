import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { SIZES } from '@/constants/layout';

interface DismissibleBannerProps {
  title: string;
  description: string;
  isError?: boolean;
  action?: ButtonProps;
  onDismiss(): void;
}

export function DismissibleBanner({
  title,
  description,
  isError = false,
  action,
  onDismiss,
}: DismissibleBannerProps): ReactNode {
  return (
    <View style={styles.banner}>
      <View role={isError ? 'alert' : undefined} style={styles.texts}>
        <Text variant="smallStrong" color={isError ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      </View>
      {action && <Button {...action} variant="text" />}
      <IconButton
        label="Dismiss"
        icon={X}
        color="secondaryText"
        feedback="fade"
        onPress={() => onDismiss()}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
    paddingVertical: 8,
    paddingLeft: SIZES.gutter,
    paddingRight: 8,
    backgroundColor: theme.colors.highlight,
  },
  texts: { flex: 1 },
}));
