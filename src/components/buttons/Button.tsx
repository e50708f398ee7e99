import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import type { Fill, Theme } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { Typography } from '../text/Typography';
import { PressableArea } from './PressableArea';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'outlined';

interface ButtonProps {
  label: string;
  /** A returned promise shows progress and blocks presses until it settles. */
  onPress(): unknown;
  variant?: ButtonVariant;
  /** The fill of a `primary` button, or the fill behind an `outlined` one. */
  fill?: Fill;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantFill(
  { colors, fills, tones }: Theme,
  variant: ButtonVariant | 'disabled',
): Fill {
  switch (variant) {
    case 'primary':
    case 'outlined':
      return fills.success;
    case 'secondary':
      return { background: colors.surfaceRaised, foreground: colors.text };
    case 'destructive':
      return {
        background: colors.surfaceRaised,
        foreground: tones.danger.foreground,
      };
    case 'disabled':
      return {
        background: colors.surfaceRaised,
        foreground: colors.textSecondary,
      };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  fill,
  icon: Icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const isInProgress = isBusy || isRunning;
  const { background, foreground } = isDisabled
    ? getVariantFill(theme, 'disabled')
    : (fill ?? getVariantFill(theme, variant));

  return (
    <PressableArea
      aria-label={ariaLabel}
      aria-busy={isInProgress}
      disabled={isDisabled || isInProgress}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'outlined' && styles.outlined,
        { backgroundColor: background, borderColor: foreground },
        style,
      ]}
    >
      <View style={[styles.content, isInProgress && styles.hidden]}>
        {Icon && <Icon size={SIZES.icon} color={foreground} />}
        <Typography
          isCentered
          variant={isCompact ? 'bodyStrong' : 'labelStrong'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </Typography>
      </View>
      {isInProgress && (
        <ActivityIndicator
          aria-hidden
          color={foreground}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.gutter },
  outlined: { borderWidth: 1.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  label: { flexShrink: 1 },
  // The label stays in the layout so that progress does not change the width.
  hidden: { opacity: 0 },
});
