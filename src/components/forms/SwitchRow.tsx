import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Spinner } from '../primitives/Spinner';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  isSaving?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ isOn, isSaving = false, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      aria-checked={isOn}
      accessibilityHint={props.subtitle}
      onPress={() => onChange(!isOn)}
      disabled={props.disabled || isSaving}
      trailing={
        isSaving ? (
          <Spinner label="Saving" />
        ) : (
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { width: 46, padding: 3, borderRadius: 14, borderWidth: 1, borderColor: theme.colors.secondaryText },
  trackOn: { alignItems: 'flex-end', borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: theme.colors.secondaryText },
  thumbOn: { backgroundColor: theme.colors.onAccent },
}));
