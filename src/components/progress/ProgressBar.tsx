import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import {
  calculateFraction,
  getProgressAccessibilityProps,
  type ProgressProps,
} from './progress-props';

export function ProgressBar(props: ProgressProps): ReactElement {
  const { value, total, pendingValue = 0 } = props;
  const { colors, fills } = useTheme();

  function getSegmentStyle(
    segmentValue: number,
    backgroundColor: string,
  ): ViewStyle {
    return {
      flexShrink: 1,
      width: `${100 * calculateFraction(segmentValue, total)}%`,
      backgroundColor,
    };
  }

  return (
    <View
      {...getProgressAccessibilityProps(props)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      {value > 0 && <View style={getSegmentStyle(value, colors.accent)} />}
      {pendingValue > 0 && (
        <View style={getSegmentStyle(pendingValue, fills.queued.background)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
});
