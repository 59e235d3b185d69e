import { addDays, dayAt, yearOf } from '@warkat/rules';
import moment from 'moment';
// By name, since moment's own loading of a locale fails under Metro.
import 'moment/locale/id';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../context/ServicesContext';

/** Dates and times as the organization has them, wherever the phone is. */
export function useDates() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const offset = useUser()?.utc_offset ?? 0;

  return useMemo(() => {
    const today = () => dayAt(Date.now(), offset);
    const write = (day, pattern) => moment.utc(Date.parse(day)).locale(language).format(pattern);
    const time = (instant) =>
      moment(instant)
        .utcOffset(offset)
        .format(language === 'id' ? 'HH.mm' : 'HH:mm');

    function short(day) {
      const near = {
        [today()]: 'today',
        [addDays(today(), -1)]: 'yesterday',
        [addDays(today(), 1)]: 'tomorrow',
      }[day];
      return near
        ? t(`dates.${near}`)
        : write(day, yearOf(day) === yearOf(today()) ? 'D MMM' : 'D MMM YYYY');
    }

    return {
      today,
      short,
      long: (day) => write(day, 'D MMMM YYYY'),
      moment: (instant) => `${short(dayAt(instant, offset))} ${time(instant)}`,
    };
  }, [t, language, offset]);
}
