import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/primitives/Icon';
import { playLightHaptic } from '@/platform/haptics';
import { hasTouchScreen } from '@/platform/input-devices';

const ACTIVATION_DISTANCE = 12;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
const RETURN_ANIMATION = { duration: 160 };
// Leaves the screen's edge to the system's back gesture.
const HIT_SLOP = { left: -20 };

interface SwipeToReplyProps {
  isEnabled: boolean;
  children: ReactNode;
  onReply(): void;
}

function SwipeableRow({ isEnabled, children, onReply }: SwipeToReplyProps): ReactNode {
  const distance = useSharedValue(0);
  const [hasStarted, setHasStarted] = useState(false);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop(HIT_SLOP)
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setHasStarted, true))
    .onUpdate(({ translationX }) => {
      if (distance.get() < REPLY_DISTANCE && translationX >= REPLY_DISTANCE) scheduleOnRN(playLightHaptic);
      distance.set(Math.max(0, Math.min(translationX, MAX_DISTANCE)));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, RETURN_ANIMATION));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        {hasStarted && (
          <View style={styles.icon}>
            <Icon glyph={Reply} color="accentText" />
          </View>
        )}
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

/** Without a touch screen, dragging selects text instead. */
export function SwipeToReply(props: SwipeToReplyProps): ReactNode {
  return hasTouchScreen() ? <SwipeableRow {...props} /> : props.children;
}

const styles = StyleSheet.create({
  // Outside the screen until the row moves.
  icon: { position: 'absolute', top: 0, bottom: 0, left: -36, justifyContent: 'center' },
});
