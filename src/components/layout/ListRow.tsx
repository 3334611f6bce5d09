import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { getTextScale } from '@/platform/text-scale';
import { Icon, type IconGlyph } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TextScaleLimit } from '../primitives/TextScaleLimit';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

const MIN_ROW_WIDTH = 124;

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Passive content at the end of the row. */
  trailing?: ReactNode;
  /** Controls beside the row, outside its own touch target. */
  actions?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  isDestructive,
  ...touchableProps
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon glyph={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <TextScaleLimit value={MAX_COMPACT_SCALE}>{trailing}</TextScaleLimit>
    </>
  );
  return (
    <View style={styles.container}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  container: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  row: {
    flexGrow: 1,
    // Not flexShrink, with which Yoga ignores the basis of a sole flexible child.
    maxWidth: '100%',
    // Actions that would leave less than this move below the row.
    flexBasis: MIN_ROW_WIDTH * getTextScale(runtime.fontScale),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: SIZES.gutter },
}));
