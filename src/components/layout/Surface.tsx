import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { PressableArea } from '../buttons/PressableArea';

interface SurfaceProps extends AccessibilityProps {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Surface({
  onPress,
  style,
  ...viewProps
}: SurfaceProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = [
    styles.surface,
    { backgroundColor: colors.surface, borderColor: colors.surfaceBorder },
    style,
  ];
  return onPress ? (
    <PressableArea {...viewProps} onPress={onPress} style={surfaceStyle} />
  ) : (
    <View {...viewProps} style={surfaceStyle} />
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: SPACING.gap,
    padding: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
