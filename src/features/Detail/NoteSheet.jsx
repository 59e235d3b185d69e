import { returnSchema, taskSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { SheetBody, sheetOf } from '../../components/Sheet';

/** The sheet of an action that takes only a note. */
const noteSheet = (action, schema, optional) =>
  sheetOf(`actions.${action}`, function NoteForm({ onSubmit }) {
    const { t } = useTranslation();
    const form = useForm({ schema, initialValues: { note: '' }, onSubmit });
    return (
      <SheetBody
        needsServer
        typed={form.dirty}
        actions={<Button label={t(`notes.${action}.action`)} needsServer onPress={form.submit} />}
      >
        <TextField
          form={form}
          name="note"
          label={t(`notes.${action}.label`)}
          hint={t(`notes.${action}.hint`)}
          optional={optional}
          lines={3}
          autoFocus={!optional}
        />
      </SheetBody>
    );
  });

export const ReturnSheet = noteSheet('return', returnSchema.pick(['note']), false);
export const ReportSheet = noteSheet('done', taskSchema.pick(['note']), true);
