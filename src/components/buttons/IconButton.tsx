import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { RADII, SIZES } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: LucideIcon;
  'aria-label': string;
  /** A returned promise shows progress and blocks presses until it settles. */
  onPress(): unknown;
  variant?: 'plain' | 'filled' | 'muted';
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  'aria-label': ariaLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const color = variant === 'muted' ? colors.textSecondary : colors.text;

  return (
    <PressableArea
      aria-label={ariaLabel}
      aria-busy={isRunning}
      disabled={isDisabled || isRunning}
      onPress={runAction}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.surfaceRaised },
        isDisabled && styles.disabled,
      ]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={variant === 'plain' ? 24 : SIZES.icon} color={color} />
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
});
