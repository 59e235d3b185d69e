import moment from 'moment';

// The native calendars speak in instants of the phone's own zone. Days enter and leave through
// that same zone, so they come back as they went in.

export const dayOf = (date) => moment(date).format('YYYY-MM-DD');

/** The picker's props. It opens at `value`, or today, moved into the range where it is outside. */
export function calendarRange({ value, min, max }) {
  let day = value || dayOf(new Date());
  if (min && day < min) day = min;
  if (max && day > max) day = max;
  return {
    value: moment(day).hour(12).toDate(),
    // The library throws when the bounds cross, as they can in a half-corrected form.
    minimumDate: min && min <= day ? moment(min).toDate() : undefined,
    maximumDate: max ? moment(max).endOf('day').toDate() : undefined,
  };
}
