import { categorySchema } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField, VERBATIM } from '../../components/form/TextField';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { RecordCard } from '../../features/Admin/RecordCard';
import { RecordsPage } from '../../features/Admin/RecordsPage';
import { RecordStanding, useRecordForm } from '../../features/Admin/useRecordForm';
import { categoryName } from '../../features/Archive/CategoryChoice';
import { useAdminCategoriesInfiniteQuery } from '../../services/Admin/adminApi';

const BLANK = { code: '', name: '', retention_years: '', active: true };

const CategorySheet = sheetOf(
  ({ category }) => (category ? 'categories.edit' : 'categories.add'),
  function CategoryForm({ category, onClose }) {
    const { t } = useTranslation();
    const form = useRecordForm({
      kind: 'categories',
      schema: categorySchema,
      record: category,
      blank: BLANK,
      onSaved: onClose,
    });
    return (
      <SheetBody
        needsServer
        typed={form.dirty}
        actions={<Button label={t('common.save')} needsServer onPress={form.submit} />}
      >
        <TextField form={form} name="code" next="name" autoFocus={!category} {...VERBATIM} />
        <TextField form={form} name="name" next="retention_years" lines={2} />
        <TextField
          form={form}
          name="retention_years"
          hint={t('categories.retentionHint')}
          inputMode="numeric"
        />
        {category && (
          <RecordStanding kind="categories" record={category} form={form} onRemoved={onClose} />
        )}
      </SheetBody>
    );
  },
);

export function CategoriesScreen() {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  return (
    <RecordsPage
      kind="categories"
      icon="folder-outline"
      useList={useAdminCategoriesInfiniteQuery}
      onAdd={() => setEditing({})}
      renderItem={({ item: category }) => (
        <RecordCard
          record={category}
          title={categoryName(category)}
          detail={t('categories.kept', { n: category.retention_years })}
          onPress={() => setEditing({ category })}
        />
      )}
    >
      {editing && <CategorySheet {...editing} onClose={() => setEditing(null)} />}
    </RecordsPage>
  );
}
