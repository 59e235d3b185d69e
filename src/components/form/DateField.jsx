import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../context/PaletteContext';
import { useDevice } from '../../context/ServicesContext';
import { useDates } from '../../utils/useDates';
import { control, useField } from './Field';
import { PickerField } from './PickerField';

/** The phone's calendar, open while it is mounted. */
export function Calendar({ field, min, max, onClose }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice();
  return (
    <DatePicker
      value={field.value || undefined}
      min={min}
      max={max}
      language={i18n.language}
      dark={usePalette().dark}
      labels={{ title: field.label, confirm: t('common.choose'), cancel: t('common.cancel') }}
      onPick={field.setValue}
      onClose={onClose}
    />
  );
}

export const DateField = control(function DateField({ min, max, optional, ...props }) {
  const { t } = useTranslation();
  const field = useField(props);
  const dates = useDates();
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      field={field}
      icon="calendar-outline"
      text={field.value && dates.long(field.value)}
      prompt={t('dates.pick')}
      optional={optional}
      onOpen={() => setOpen(true)}
    >
      {open && <Calendar field={field} min={min} max={max} onClose={() => setOpen(false)} />}
    </PickerField>
  );
});
