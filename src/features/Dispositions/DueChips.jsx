import { addDays } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Wrap } from '../../components/Chip';
import { Calendar } from '../../components/form/DateField';
import { Field, useField } from '../../components/form/Field';
import { useDates } from '../../utils/useDates';

const DAYS_AHEAD = { today: 0, tomorrow: 1, threeDays: 3 };

export function DueChips({ form }) {
  const { t } = useTranslation();
  const dates = useDates();
  const field = useField({ form, name: 'due_date' });
  const [picking, setPicking] = useState(false);
  const today = dates.today();
  const usual = Object.entries(DAYS_AHEAD).map(([name, ahead]) => ({
    name,
    day: addDays(today, ahead),
  }));
  const other = field.value && !usual.some(({ day }) => day === field.value);

  return (
    <Field {...field} optional>
      <Wrap>
        {usual.map(({ name, day }) => (
          <Chip
            key={name}
            label={t(`dates.${name}`)}
            chosen={field.value === day}
            onPress={() => field.setValue(field.value === day ? null : day)}
          />
        ))}
        {other && (
          <Chip label={dates.long(field.value)} chosen onPress={() => field.setValue(null)} />
        )}
        <Chip role="button" label={t('dates.pick')} onPress={() => setPicking(true)} />
      </Wrap>
      {picking && <Calendar field={field} min={today} onClose={() => setPicking(false)} />}
    </Field>
  );
}
