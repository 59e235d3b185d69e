import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import colors from '../../constants/colors.json';
import { calendarRange, dayOf } from './calendarRange';
import { DateDialog } from './DateDialog';

// Opened once: the library's component would reopen, and forget the choice, at each render.
function AndroidDatePicker(props) {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => {
    const { labels } = latest.current;
    DateTimePickerAndroid.open({
      ...calendarRange(latest.current),
      mode: 'date',
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onDismiss: () => latest.current.onClose(),
      onError: () => latest.current.onClose(),
      onValueChange(_event, date) {
        latest.current.onClose();
        latest.current.onPick(dayOf(date));
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

function IosDatePicker({ value, min, max, language, dark, labels, onPick, onClose }) {
  const [day, setDay] = useState(value);
  const range = calendarRange({ value: day, min, max });
  const confirm = () => {
    onClose();
    onPick(dayOf(range.value));
  };
  return (
    <DateDialog labels={labels} dark={dark} onConfirm={confirm} onClose={onClose}>
      <DateTimePicker
        {...range}
        mode="date"
        display="inline"
        // It sets its own width, which can be more than the card leaves it.
        style={{ alignSelf: 'center' }}
        locale={language}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={(dark ? colors.dark : colors.light).accent}
        onValueChange={(_event, date) => setDay(dayOf(date))}
      />
    </DateDialog>
  );
}

/** Shown while mounted. It always ends with `onClose()`; `onPick(day)` follows a choice. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
