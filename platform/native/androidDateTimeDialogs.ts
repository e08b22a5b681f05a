import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DateTimePickerProps } from '../PlatformAdapters';

/** Android has no combined picker, so the time dialog follows the date dialog. Cancelling it keeps the date. */
export function openAndroidDateTimeDialogs({
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps): void {
  function reportValue(date: Date): void {
    // The time dialog has no maximum.
    onChange(maximumDate && date > maximumDate ? maximumDate : date);
    onClose();
  }

  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    maximumDate,
    onDismiss: onClose,
    onError: onClose,
    onValueChange: (_dateEvent, date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: date,
        onDismiss: () => reportValue(date),
        onError: () => reportValue(date),
        onValueChange: (_timeEvent, dateAndTime) => reportValue(dateAndTime),
      }),
  });
}
