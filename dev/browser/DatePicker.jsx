import { useState } from 'react';
import colors from '../../src/constants/colors.json';
import { calendarRange, dayOf } from '../../src/services/device/calendarRange';
import { DateDialog } from '../../src/services/device/DateDialog';

/** It lets a day outside `min` and `max` through, so that a form's own check can be tried. */
export function DatePicker({ value, min, max, dark, labels, onPick, onClose }) {
  const [day, setDay] = useState(() => dayOf(calendarRange({ value, min, max }).value));
  const scheme = dark ? 'dark' : 'light';
  const confirm = () => {
    onClose();
    if (day) onPick(day);
  };
  return (
    <DateDialog labels={labels} dark={dark} onConfirm={confirm} onClose={onClose}>
      <input
        type="date"
        aria-label={labels.title}
        value={day}
        onChange={(event) => setDay(event.target.value)}
        style={{
          padding: '14px 20px',
          border: 0,
          borderRadius: 24,
          font: '16px system-ui, sans-serif',
          colorScheme: scheme,
          color: colors[scheme].strong,
          backgroundColor: colors[scheme].well,
        }}
      />
    </DateDialog>
  );
}
