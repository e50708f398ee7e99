import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/geometry';
import { IconButton } from '../buttons/IconButton';
import { Typography } from '../text/Typography';

interface StepperProps {
  label: string;
  value: number;
  /** `value` with its unit. */
  valueText: string;
  minimum: number;
  maximum: number;
  onChange(value: number): unknown;
}

export function Stepper({
  label,
  value,
  valueText,
  minimum,
  maximum,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="filled"
        icon={Minus}
        aria-label={t('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Typography
        isCentered
        aria-live="polite"
        variant="label"
        style={styles.value}
      >
        {valueText}
      </Typography>
      <IconButton
        variant="filled"
        icon={Plus}
        aria-label={t('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.tiny,
  },
  value: { minWidth: 36, paddingHorizontal: SPACING.tiny },
});
