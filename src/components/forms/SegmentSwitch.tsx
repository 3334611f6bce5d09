import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SIZES } from '@/constants/layout';
import { MAX_COMPACT_SCALE } from '@/constants/typography';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SegmentSwitchProps<Value> {
  /** The accessible name of the whole switch. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between the views of one screen. */
export function SegmentSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentSwitchProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'text' : 'secondaryText'}
                isCentered
                maxScale={MAX_COMPACT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: SIZES.gutter,
    marginBottom: 8,
    borderRadius: 24,
    backgroundColor: theme.colors.highlight,
  },
  segment: { flex: 1, minHeight: 46, padding: 4, borderRadius: 24 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 8, borderRadius: 20 },
  selectedThumb: { backgroundColor: theme.colors.page },
}));
