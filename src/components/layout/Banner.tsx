import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { Button, type ButtonProps } from '../primitives/Button';
import { Icon, type IconGlyph } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { isTextLarge } from '../primitives/large-text';
import { Text } from '../primitives/Text';
import { TextScaleLimit } from '../primitives/TextScaleLimit';

interface BannerProps {
  title: string;
  description: string;
  icon?: IconGlyph;
  /** `alert` marks an error. */
  role?: 'status' | 'alert';
  action?: ButtonProps;
  onDismiss?(): void;
}

/** A notice across the top of a screen. */
export function Banner({ title, description, icon, role, action, onDismiss }: BannerProps): ReactNode {
  const isStacked = isTextLarge();
  return (
    <TextScaleLimit value={MAX_COMPACT_SCALE}>
      <View style={styles.banner}>
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} size={18} color="secondaryText" />
          </View>
        )}
        <View style={isStacked ? styles.column : styles.row}>
          <View role={role} style={!isStacked && styles.column}>
            <Text variant="smallStrong" color={role === 'alert' ? 'danger' : 'text'}>
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          </View>
          {action && <Button {...action} variant="text" style={isStacked && styles.stackedAction} />}
        </View>
        {onDismiss && (
          <IconButton
            label="Dismiss"
            icon={X}
            color="secondaryText"
            feedback="fade"
            onPress={() => onDismiss()}
          />
        )}
      </View>
    </TextScaleLimit>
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
  icon: { marginRight: 12 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  // The margin aligns the label with the text above it.
  stackedAction: { alignSelf: 'flex-start', marginLeft: -12 },
}));
