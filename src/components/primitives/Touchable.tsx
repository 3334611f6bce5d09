import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { usePressFilter } from './use-press-filter';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` tints a transparent surface; `fade` dims one with its own fill. */
  feedback?: 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A button by default, with pressed, hovered and disabled looks. */
export function Touchable({ feedback = 'highlight', style, onPress, ...props }: TouchableProps): ReactNode {
  const acceptPress = usePressFilter();

  function handlePress(event: GestureResponderEvent): void {
    if (acceptPress(event)) onPress?.(event);
    // In a browser, the next Space or Enter would otherwise press the control after all.
    else event.currentTarget.blur();
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && handlePress}
      style={({ pressed, hovered }) => [
        style,
        feedback === 'highlight' && (pressed || hovered) && styles.highlighted,
        feedback === 'fade' && hovered && styles.hovered,
        feedback === 'fade' && pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  highlighted: { backgroundColor: theme.colors.highlight },
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
}));
