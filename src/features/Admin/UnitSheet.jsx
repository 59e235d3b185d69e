import { unitSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField, unitOptions } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Row';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { RecordStanding, useRecordForm } from './useRecordForm';

const BLANK = { name: '', code: '', parent_id: null, active: true };

export const UnitSheet = sheetOf(
  ({ unit }) => (unit ? 'units.edit' : 'units.add'),
  function UnitForm({ unit, units, onCounters, onClose }) {
    const { t } = useTranslation();
    const form = useRecordForm({
      kind: 'units',
      schema: unitSchema,
      record: unit,
      blank: BLANK,
      onSaved: onClose,
    });
    const parents = units.filter(({ id }) => !unit?.branch.includes(id));
    return (
      <SheetBody
        needsServer
        typed={form.dirty}
        actions={<Button label={t('common.save')} needsServer onPress={form.submit} />}
      >
        <TextField form={form} name="name" next="code" autoFocus={!unit} autoCapitalize="words" />
        <TextField
          form={form}
          name="code"
          hint={t('units.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField
          form={form}
          name="parent_id"
          none={t('common.none')}
          options={unitOptions(parents)}
        />
        {unit && (
          <>
            <Row
              icon="calculator-outline"
              title={t('counters.title')}
              detail={t('counters.hint')}
              onPress={onCounters}
            />
            <RecordStanding kind="units" record={unit} form={form} onRemoved={onClose} />
          </>
        )}
      </SheetBody>
    );
  },
);
