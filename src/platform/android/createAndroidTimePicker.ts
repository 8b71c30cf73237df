import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { TimePicker } from '../TimePicker';

export function createAndroidTimePicker(): TimePicker {
  return {
    pickTime: ({ initialTimeMs, is24Hour, confirmLabel, cancelLabel }) =>
      new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
          mode: 'time',
          value: new Date(initialTimeMs),
          is24Hour,
          positiveButton: { label: confirmLabel },
          negativeButton: { label: cancelLabel },
          onValueChange: (_event, date) =>
            resolve({ hour: date.getHours(), minute: date.getMinutes() }),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
