import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { DatePickerProps } from '../../services/device/device-services';
import { useTheme } from '../../themes/ThemeProvider';

export function IosDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // Changing the month or year also changes the value, so Done confirms it.
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        themeVariant={theme.name}
        accentColor={theme.tones.success.foreground}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => onSelect(selectedDate)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
