import { useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../theme/tokens';

/** A drag becomes a swipe after this distance sideways, or a scroll after it vertically. */
const DRAG_THRESHOLD = 12;
const MIN_SWIPE_DISTANCE = 56;
/** A release counts as if the finger had kept its velocity for this long, so a short flick works. */
const VELOCITY_PROJECTION_S = 0.1;
const SLIDE_IN_DISTANCE = 120;
const FADE_OUT_DISTANCE = 240;
const SLIDE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface MonthSwipeAreaProps extends PropsWithChildren {
  monthIndex: number;
  onSelectMonth(monthIndex: number): void;
}

/** Follows a sideways drag, and slides `children` in whenever `monthIndex` changes. */
export function MonthSwipeArea({ monthIndex, onSelectMonth, children }: MonthSwipeAreaProps) {
  const translateX = useSharedValue(0);
  const previousMonthIndexRef = useRef(monthIndex);

  useLayoutEffect(() => {
    const direction = Math.sign(monthIndex - previousMonthIndexRef.current);
    previousMonthIndexRef.current = monthIndex;
    if (direction !== 0) {
      translateX.value = withSequence(
        withTiming(direction * SLIDE_IN_DISTANCE, { duration: 0 }),
        withTiming(0, SLIDE_TIMING),
      );
    }
  }, [monthIndex, translateX]);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      translateX.value = translationX;
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_S;
      if (isCompleted && Math.abs(projectedX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSelectMonth, monthIndex - Math.sign(projectedX));
      } else {
        translateX.value = withTiming(0, SLIDE_TIMING);
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(translateX.value) / FADE_OUT_DISTANCE),
    transform: [{ translateX: translateX.value }],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
