import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../services/device/device-services';

/** Shows the system dialog, which has no title, while mounted. */
export function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): null {
  // Effect events, because reopening on a render would reset the selection.
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? onSelect(date) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss('date');
      }
    };
  }, []);

  return null;
}
