import { useTranslation } from 'react-i18next';
import { useDates } from '../utils/useDates';
import { Words } from './Words';

const CHOICES = ['classification', 'priority', 'role', 'language', 'active'];

/** A line for each field in `{ field: { from, to } }`. */
export function Changes({ changes }) {
  const { t } = useTranslation();
  const dates = useDates();

  function spell(field, value) {
    if (value === null || value.length === 0) return '–';
    if (field.endsWith('_date')) return dates.long(value);
    return CHOICES.includes(field) ? t(`${field}.${value}`) : [value].flat().join(' / ');
  }

  return Object.entries(changes ?? {}).map(([field, { from, to }]) => (
    <Words key={field} look="small">
      {`${t(`fields.${field}`)}: ${from === null ? '' : `${spell(field, from)} → `}${spell(field, to)}`}
    </Words>
  ));
}
