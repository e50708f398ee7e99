import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { HEADER_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../text/Typography';

export interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
}

/** Appears at the top, where neither the keyboard nor the iOS NFC sheet covers it. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const { colors, fills } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [-SPACING.gutter, 0],
  });
  const fill = tone === 'danger' ? fills.rejected : fills.inverse;
  const Icon = tone === 'danger' ? CircleAlert : CircleCheck;

  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.tiny }]}>
      <Animated.View
        style={[
          styles.toast,
          tone === 'success' && styles.compact,
          {
            backgroundColor: fill.background,
            borderColor: colors.background,
            opacity,
            transform: [{ translateY }],
          },
        ]}
      >
        <Icon size={SIZES.icon} color={fill.foreground} />
        <Typography
          role="status"
          variant="bodyStrong"
          maxFontSizeMultiplier={HEADER_FONT_SCALE}
          color={fill.foreground}
          style={styles.message}
        >
          {message}
        </Typography>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget + SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderWidth: 2,
    borderRadius: RADII.sheet,
  },
  // Leaves the header's buttons visible.
  compact: { marginHorizontal: SIZES.touchTarget - SPACING.gutter },
  message: { flexShrink: 1 },
});
