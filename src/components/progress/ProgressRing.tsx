import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useTheme } from '../../themes/ThemeProvider';
import {
  calculateFraction,
  getProgressAccessibilityProps,
  type ProgressProps,
} from './progress-props';

const RADIUS = 64;
const DIAMETER = 2 * RADIUS;
const STROKE_WIDTH = 13;
const FILL_DURATION_MS = 500;

const RING_HALVES = [
  { left: RADIUS, inputRange: [0, 0.5], outputRange: ['0deg', '180deg'] },
  { left: 0, inputRange: [0.5, 1], outputRange: ['180deg', '360deg'] },
];

interface ArcProps {
  fraction: number;
  color: string;
}

// The native driver cannot animate an SVG stroke, so a semicircle rotates into
// each clipped half of the ring.
function Arc({ fraction, color }: ArcProps): ReactElement[] {
  const animatedFraction = useAnimatedNumber(fraction, {
    initialValue: 0,
    durationMs: FILL_DURATION_MS,
  });
  return RING_HALVES.map(({ left, ...ranges }) => {
    const rotate = animatedFraction.interpolate({
      ...ranges,
      extrapolate: 'clamp',
    });
    return (
      <View key={left} style={[styles.half, { left }]}>
        <Animated.View
          style={[styles.square, { left: -left, transform: [{ rotate }] }]}
        >
          <View style={styles.half}>
            <View
              style={[styles.square, styles.circle, { borderColor: color }]}
            />
          </View>
        </Animated.View>
      </View>
    );
  });
}

interface ProgressRingProps extends ProgressProps {
  /** Centered inside the ring. */
  children: ReactNode;
}

export function ProgressRing({
  children,
  ...progress
}: ProgressRingProps): ReactElement {
  const { value, total, pendingValue = 0 } = progress;
  const { colors, fills } = useTheme();
  return (
    <View {...getProgressAccessibilityProps(progress)} style={styles.ring}>
      <View
        style={[styles.square, styles.circle, { borderColor: colors.border }]}
      />
      {pendingValue > 0 && (
        <Arc
          fraction={calculateFraction(value + pendingValue, total)}
          color={fills.queued.background}
        />
      )}
      {value > 0 && (
        <Arc fraction={calculateFraction(value, total)} color={colors.accent} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { position: 'absolute', width: DIAMETER, height: DIAMETER },
  half: {
    position: 'absolute',
    width: RADIUS,
    height: DIAMETER,
    overflow: 'hidden',
  },
  circle: { borderWidth: STROKE_WIDTH, borderRadius: RADIUS },
});
