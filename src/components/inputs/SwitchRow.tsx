import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADII } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { ListRow, type ListRowProps } from '../list-items/ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 4;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors, fills } = useTheme();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  const trackFill = value ? fills.success : fills.duplicate;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: trackFill.background }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.switchThumb,
                transform: [{ translateX }],
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
