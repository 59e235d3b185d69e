import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useForm } from '../../components/form/useForm';
import { useConfirm } from '../../context/ConfirmContext';
import { useRemoveRecordMutation, useSaveRecordMutation } from '../../services/Admin/adminApi';
import { changesIn, filledFrom } from '../../utils/records';
import { useFeedback } from '../../utils/useFeedback';

/** The form of a unit, user or category (`kind`): for `record`, or for a new one from `blank`. */
export function useRecordForm({ kind, schema, record, blank, onSaved }) {
  const { t } = useTranslation();
  const { done } = useFeedback();
  const [save] = useSaveRecordMutation();
  const initialValues = filledFrom(record, blank);
  return useForm({
    schema,
    initialValues,
    async onSubmit(values) {
      // Only what was changed is sent, so that another admin's change to the rest stands.
      const saved = await save({
        kind,
        id: record?.id,
        data: record ? changesIn(values, initialValues) : values,
      }).unwrap();
      if (!saved.invitation) done(t('common.saved'));
      onSaved(saved);
    },
  });
}

/** The Active switch and the Delete button of a record that exists. */
export function RecordStanding({ kind, record, form, onRemoved }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { done, note } = useFeedback();
  const [removeRecord] = useRemoveRecordMutation();

  async function remove() {
    if (!(await confirm('deleteRecord'))) return;
    const { deleted } = await removeRecord({ kind, id: record.id }).unwrap();
    if (deleted) done(t('admin.deleted'));
    else note(t('admin.deactivated'));
    onRemoved();
  }

  return (
    <>
      <SwitchRow
        title={t('active.true')}
        detail={t(`${kind}.activeHint`)}
        value={form.values.active}
        onChange={(on) => form.setFieldValue('active', on)}
      />
      <Button
        label={t('admin.delete')}
        icon="trash-outline"
        look="danger"
        needsServer
        onPress={remove}
      />
    </>
  );
}
