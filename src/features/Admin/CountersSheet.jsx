import { countersSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { Pending } from '../../components/Skeletons';
import { Words } from '../../components/Words';
import { useConfirm } from '../../context/ConfirmContext';
import { useCountersQuery, useRaiseCountersMutation } from '../../services/Admin/adminApi';
import { changesIn } from '../../utils/records';
import { useFeedback } from '../../utils/useFeedback';

function CountersForm({ unit, counters, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { done } = useFeedback();
  const [raise] = useRaiseCountersMutation();
  const form = useForm({
    schema: countersSchema,
    initialValues: counters,
    async onSubmit(values) {
      if (!(await confirm('raise'))) return;
      await raise({ id: unit.id, data: changesIn(values, form.initialValues) }).unwrap();
      done(t('common.saved'));
      onClose();
    },
  });
  return (
    <SheetBody
      needsServer
      typed={form.dirty}
      actions={
        <Button label={t('common.save')} disabled={!form.dirty} needsServer onPress={form.submit} />
      }
    >
      <Words tone="soft">{t('counters.about', { name: unit.name, year: counters.year })}</Words>
      <TextField form={form} name="next_letter_number" inputMode="numeric" />
      <TextField form={form} name="next_agenda_number" inputMode="numeric" />
    </SheetBody>
  );
}

export const CountersSheet = sheetOf('counters.title', function Counters(props) {
  const query = useCountersQuery(props.unit.id);
  return query.data ? (
    <CountersForm {...props} counters={query.data} />
  ) : (
    <SheetBody>
      <Pending query={query} cards={1} />
    </SheetBody>
  );
});
