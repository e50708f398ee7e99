import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIZES } from '../themes/geometry';
import { useTheme } from '../themes/ThemeProvider';

const NOTCH_WIDTH = 116;
const NOTCH_HEIGHT = 46;
// An arc of radius 43 around the Scan button, with a fillet at each end.
const NOTCH_CURVE =
  'M0 .5H2.75A14 14 0 0 1 16.3 11.06A43 43 0 0 0 99.7 11.06A14 14 0 0 1 113.25 .5H116';

/** The notch is filled with the screen color, so content never shows through it. */
export function TabBarBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.tabBar }]}>
      <View style={[styles.topEdge, { backgroundColor: colors.border }]} />
      <View>
        <Svg width={NOTCH_WIDTH} height={NOTCH_HEIGHT}>
          <Path d={`${NOTCH_CURVE}V0H0Z`} fill={colors.background} />
          <Path d={NOTCH_CURVE} fill="none" stroke={colors.border} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: SIZES.scanButton / 2,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
  },
  topEdge: { position: 'absolute', top: 0, right: 0, left: 0, height: 1 },
});
