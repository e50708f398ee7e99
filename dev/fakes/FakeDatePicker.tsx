import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../src/services/device/device-services';

/** Selects the local date whose `YYYY-MM-DD` form is typed into its field. */
export function FakeDatePicker({
  title,
  value,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <View>
      <TextInput
        aria-label={`Date picker: ${title}`}
        defaultValue={lightFormat(value, 'yyyy-MM-dd')}
        onChangeText={text => onSelect(parseISO(text))}
      />
      <Button title="Cancel date picker" onPress={onCancel} />
    </View>
  );
}
