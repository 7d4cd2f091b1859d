import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

function InlineCalendar({ value, max, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      maximumDate={max}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Resolves to a Date, or to nothing when dismissed. `present` shows a calendar in the app's dialog. */
export const pickDate = Platform.select({
  android: ({ value, max }) =>
    new Promise((resolve, reject) =>
      DateTimePickerAndroid.open({
        mode: 'date',
        value,
        maximumDate: max,
        onValueChange: (_, date) => resolve(date),
        onDismiss: () => resolve(),
        onError: reject,
      }),
    ),
  ios: ({ present }) => present(InlineCalendar),
});

/** Android's calendar is a window of its own, which the lock cannot hide. */
export function closeDatePicker() {
  if (Platform.OS === 'android') DateTimePickerAndroid.dismiss('date');
}
