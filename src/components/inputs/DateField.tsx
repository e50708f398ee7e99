import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { formatDateWithYear } from '../../utils/format-time';
import { Typography } from '../text/Typography';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateFieldProps extends FieldProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(date: Date): void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label } = fieldProps;
  const formattedDate = formatDateWithYear(value.getTime());

  return (
    <>
      <FieldFrame
        {...fieldProps}
        action={{
          label: t('common.fieldValue', { label, value: formattedDate }),
          onPress: () => setIsPickerOpen(true),
        }}
      >
        <Typography style={styles.text}>{formattedDate}</Typography>
      </FieldFrame>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
