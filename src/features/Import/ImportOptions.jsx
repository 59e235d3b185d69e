import { ROLES } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SelectField, unitOptions } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { CategoryField } from '../Archive/CategoryChoice';
import { useOtherUnits } from '../Letters/useOtherUnits';

/** Asks for what the file lacks. A question stays once it has been answered. */
export function ImportOptions({ kind, form, report }) {
  const { t } = useTranslation();
  const { units } = useOtherUnits();
  const hint = t('import.fills');
  const asks = (need, name = need) => report?.needs.includes(need) || Boolean(form.values[name]);
  const lacksUnits =
    kind === 'users' && report && !report.columns.some(({ field }) => field === 'unit_id');
  return (
    <>
      {kind === 'letters' && (
        <ChoiceField form={form} name="box" texts="agenda" options={['inbox', 'outbox']} />
      )}
      {asks('category_id', 'category') && <CategoryField form={form} name="category" hint={hint} />}
      {asks('retention_years') && (
        <TextField
          form={form}
          name="retention_years"
          hint={hint}
          inputMode="numeric"
          maxLength={2}
        />
      )}
      {asks('role') && <ChoiceField form={form} name="role" hint={hint} options={ROLES} />}
      {lacksUnits && (
        <SelectField
          form={form}
          name="unit_id"
          hint={hint}
          none={t('common.none')}
          options={unitOptions(units)}
        />
      )}
    </>
  );
}
