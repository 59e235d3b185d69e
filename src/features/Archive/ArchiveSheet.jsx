import { archiveSchema } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Remark } from '../../components/Notice';
import { sheetOf } from '../../components/Sheet';
import { CategoryChoice } from './CategoryChoice';
import { useRecentCategories } from './useRecentCategories';

export const ArchiveSheet = sheetOf('archive.sheet', function ArchiveForm({ onSubmit }) {
  const { t } = useTranslation();
  const { recent, remember, forget } = useRecentCategories();
  const [chosen, setChosen] = useState(null);
  const form = useForm({
    schema: archiveSchema,
    initialValues: { category_id: null, note: '' },
    async onSubmit(values) {
      await onSubmit(values).catch((failure) => {
        if (failure.fields?.category_id) forget(chosen);
        throw failure;
      });
      remember(chosen);
    },
  });

  function choose(category) {
    setChosen(category);
    form.setFieldValue('category_id', category.id);
  }

  // Rows that changed places under the thumb would file the letter wrongly.
  if (!recent) return null;
  return (
    <CategoryChoice
      needsServer
      chosenId={form.values.category_id}
      recent={recent}
      onChoose={choose}
      typed={Boolean(form.values.note)}
      actions={
        <>
          {form.errors.category_id && (
            <Remark
              tone="danger"
              text={t(chosen ? 'faults.unknown' : 'archive.categoryRequired')}
            />
          )}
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
