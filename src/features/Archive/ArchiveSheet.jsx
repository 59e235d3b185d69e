import { archiveSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Remark } from '../../components/Notice';
import { sheetOf } from '../../components/Sheet';
import { CategoryChoice } from './CategoryChoice';

export const ArchiveSheet = sheetOf('archive.sheet', function ArchiveForm({ onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: archiveSchema,
    initialValues: { category_id: null, note: '' },
    onSubmit,
  });
  return (
    <CategoryChoice
      chosenId={form.values.category_id}
      onChoose={({ id }) => form.setFieldValue('category_id', id)}
      typed={Boolean(form.values.note)}
      actions={
        <>
          {form.errors.category_id && <Remark tone="danger" text={t('archive.categoryRequired')} />}
          {form.values.category_id && <TextField form={form} name="note" optional />}
          <Button
            label={t('actions.archive')}
            icon="archive-outline"
            needsServer
            onPress={form.submit}
          />
        </>
      }
    />
  );
});
