import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

interface PressableAreaProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Dims while pressed, and shows a ripple on Android. */
export function PressableArea({
  style,
  ...pressableProps
}: PressableAreaProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [
        styles.rippleBounds,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
