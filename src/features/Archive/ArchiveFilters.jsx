import { DIRECTIONS, listSchema, yearOf } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, Wrap } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { SelectField, unitOptions } from '../../components/form/SelectField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useForm } from '../../components/form/useForm';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { useDates } from '../../utils/useDates';
import { useOtherUnits } from '../Letters/useOtherUnits';
import { CategoryField, categoryName } from './CategoryChoice';

const YEARS_OFFERED = 50;
export const NO_FILTERS = {
  direction: null,
  category: null,
  year: null,
  unit_id: null,
  from: null,
  to: null,
  expired: false,
};

/** The filters as the server takes them. */
export function archiveParams({ category, expired, ...others }) {
  const params = { ...others, category_id: category?.id, filter: expired && 'past_retention' };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value));
}

const FilterSheet = sheetOf('archive.filters', function FilterForm({ filters, units, onApply }) {
  const { t } = useTranslation();
  const thisYear = yearOf(useDates().today());
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => String(thisYear - ago));
  const form = useForm({ schema: listSchema, initialValues: filters, onSubmit: onApply });
  const all = t('filters.all');
  return (
    <SheetBody actions={<Button label={t('archive.apply')} onPress={form.submit} />}>
      <SelectField
        form={form}
        name="direction"
        none={all}
        options={DIRECTIONS.map((value) => ({ value, label: t(`direction.${value}`) }))}
      />
      <CategoryField form={form} name="category" optional />
      <SelectField
        form={form}
        name="year"
        none={all}
        options={years.map((value) => ({ value, label: value }))}
      />
      <SelectField
        form={form}
        name="unit_id"
        hint={t('archive.unitHint')}
        none={all}
        options={unitOptions(units)}
      />
      <DateField form={form} name="from" optional />
      <DateField form={form} name="to" optional />
      <SwitchRow
        title={t('archive.expired')}
        detail={t('archive.expiredHint')}
        value={form.values.expired}
        onChange={(on) => form.setFieldValue('expired', on)}
      />
    </SheetBody>
  );
});

/** The button that opens Archive's filters, and a chip that removes each one in force. */
export function ArchiveFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { units } = useOtherUnits();
  const [open, setOpen] = useState(false);
  const names = {
    direction: (direction) => t(`direction.${direction}`),
    category: categoryName,
    year: String,
    unit_id: (id) => units?.find((unit) => unit.id === id)?.name,
    from: (day) => `${t('fields.from')} ${dates.long(day)}`,
    to: (day) => `${t('fields.to')} ${dates.long(day)}`,
    expired: () => t('archive.expired'),
  };

  function apply(chosen) {
    onChange(chosen);
    setOpen(false);
  }

  return (
    <Wrap>
      <Chip
        role="button"
        icon="options-outline"
        ground="bg-card"
        label={t('common.filter')}
        onPress={() => setOpen(true)}
      />
      {Object.entries(filters)
        .filter(([, value]) => value)
        .map(([key, value]) => {
          const name = names[key](value);
          return (
            <Chip
              key={key}
              role="button"
              icon="close"
              chosen
              label={name}
              spoken={t('common.remove', { name })}
              onPress={() => onChange({ ...filters, [key]: NO_FILTERS[key] })}
            />
          );
        })}
      {open && (
        <FilterSheet
          filters={filters}
          units={units}
          onApply={apply}
          onClose={() => setOpen(false)}
        />
      )}
    </Wrap>
  );
}
