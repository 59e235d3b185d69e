import { useTranslation } from 'react-i18next';
import { useDates } from '../utils/useDates';
import { Words } from './Words';

const CHOICES = ['classification', 'priority', 'role', 'language', 'active'];
// The server keeps no order. These follow the forms; any others come after them.
const ORDER = [
  'full_name',
  'name',
  'code',
  'username',
  'email',
  'role',
  'unit_code',
  'rank',
  'post',
  'sender_external',
  'number',
  'from_date',
];
const placeOf = ([field]) => (ORDER.includes(field) ? ORDER.indexOf(field) : ORDER.length);

/** A line for each field in `{ field: { from, to } }`. */
export function Changes({ changes }) {
  const { t } = useTranslation();
  const dates = useDates();

  function spell(field, value) {
    if (value === null || value.length === 0) return '–';
    if (field.endsWith('_date')) return dates.long(value);
    return CHOICES.includes(field) ? t(`${field}.${value}`) : [value].flat().join(' / ');
  }

  const lines = Object.entries(changes ?? {}).sort((one, other) => placeOf(one) - placeOf(other));
  return lines.map(([field, { from, to }]) => (
    <Words key={field} look="small">
      <Words look="small" tone="soft">{`${t(`fields.${field}`)}: `}</Words>
      {`${from === null ? '' : `${spell(field, from)} → `}${spell(field, to)}`}
    </Words>
  ));
}
