import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import type { LabelledAction } from '../buttons/labelled-action';
import { PressableArea } from '../buttons/PressableArea';
import { Typography } from '../text/Typography';

export interface FieldProps {
  label: string;
  /** The label then reaches screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  /** Makes the whole box a button. */
  action?: LabelledAction;
  children: ReactNode;
}

/** The label, filled box and message that every form field shares. */
export function FieldFrame({
  label,
  isLabelHidden,
  icon: Icon,
  hint,
  errorMessage,
  isFocused,
  action,
  children,
}: FieldFrameProps): ReactElement {
  const { colors, tones } = useTheme();
  const boxStyle = [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.surfaceBorder },
    isFocused && { borderColor: tones.success.foreground },
    Boolean(errorMessage) && { borderColor: tones.danger.foreground },
  ];
  const icon = Icon && <Icon size={SIZES.icon} color={colors.textSecondary} />;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="captionStrong" tone="neutral">
          {label}
        </Typography>
      )}
      {action ? (
        <PressableArea
          aria-label={action.label}
          onPress={action.onPress}
          style={boxStyle}
        >
          {icon}
          {children}
        </PressableArea>
      ) : (
        <View style={boxStyle}>
          {icon}
          {children}
        </View>
      )}
      {errorMessage ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="caption"
          tone="danger"
        >
          {errorMessage}
        </Typography>
      ) : (
        hint !== undefined && (
          <Typography variant="caption" tone="neutral">
            {hint}
          </Typography>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
