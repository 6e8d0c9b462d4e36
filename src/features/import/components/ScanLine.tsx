import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

const SCAN_DURATION_MS = 1_800;
const REDUCED_MOTION_PROGRESS = 0.55;

/** Moves down over its parent, repeatedly. The parent must hide its overflow. */
export function ScanLine() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? REDUCED_MOTION_PROGRESS : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(progress.get() - 1) * 100}%` }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, { duration: SCAN_DURATION_MS }), -1));
    }
  }, [isMotionReduced, progress]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.line, { borderColor: colors.primary }, animatedStyle]}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scan" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.8" stopColor={colors.primary} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0.22} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scan)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { borderBottomWidth: 2 },
});
