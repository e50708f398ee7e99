import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import {
  OptionPickerSheet,
  type PickerOption,
} from '../sheets/OptionPickerSheet';
import { Typography } from '../text/Typography';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps<Value extends string> extends FieldProps {
  placeholder: string;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  emptyMessage?: string;
}

export function SelectField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  emptyMessage,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <>
      <FieldFrame
        {...fieldProps}
        action={{
          label: t('common.fieldValue', {
            label: fieldProps.label,
            value: text,
          }),
          onPress: () => setIsPickerOpen(true),
        }}
      >
        <View style={styles.content}>
          <Typography
            numberOfLines={1}
            tone={selectedOption ? undefined : 'neutral'}
            style={styles.text}
          >
            {text}
          </Typography>
          <ChevronDown size={SIZES.icon} color={colors.textSecondary} />
        </View>
      </FieldFrame>
      {isPickerOpen && (
        <OptionPickerSheet
          title={fieldProps.label}
          options={options}
          selectedValue={value}
          emptyMessage={emptyMessage}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingRight: 10,
  },
  text: { flex: 1 },
});
