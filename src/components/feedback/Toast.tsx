import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { Typography } from '../text/Typography';

export interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
}

/** Appears at the top, where neither the keyboard nor the iOS NFC sheet covers it. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const { fills } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, { initialValue: 0 });
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [-SPACING.gutter, 0],
  });
  const fill = tone === 'danger' ? fills.rejected : fills.inverse;
  const Icon = tone === 'danger' ? CircleAlert : CircleCheck;

  return (
    <Animated.View
      style={[
        styles.toast,
        {
          top: insets.top + SPACING.tiny,
          backgroundColor: fill.background,
          opacity,
          transform: [{ translateY }],
        },
      ]}
    >
      <Icon size={SIZES.icon} color={fill.foreground} />
      <Typography
        role="status"
        variant="bodyStrong"
        color={fill.foreground}
        style={styles.message}
      >
        {message}
      </Typography>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    minHeight: SIZES.touchTarget + SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
