import { disposeSchema } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, Wrap } from '../../components/Chip';
import { Field, useField } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { toggled } from '../../utils/toggled';
import { DueChips } from './DueChips';
import { RecipientChips } from './RecipientChips';

const STOCK_SHOWN = 5;
const BLANK = { to_user_ids: [], to_unit_ids: [], instruction: [], own_words: '', due_date: null };

/** The ticked instructions and the head's own words become one text. */
const toInput = ({ instruction, own_words, ...others }) => ({
  ...others,
  instruction: [...instruction, own_words.trim()].filter(Boolean).join('. '),
});

function StockInstructions({ form }) {
  const { t } = useTranslation();
  const field = useField({ form, name: 'instruction' });
  const [all, setAll] = useState(false);
  const stock = t('dispose.stock', { returnObjects: true });
  return (
    <Field {...field}>
      <Wrap>
        {stock.slice(0, all ? undefined : STOCK_SHOWN).map((text) => (
          <Chip
            key={text}
            label={text}
            chosen={field.value.includes(text)}
            onPress={() => field.setValue(toggled(field.value, text))}
          />
        ))}
        {!all && (
          <Chip
            role="button"
            icon="ellipsis-horizontal"
            label={t('dispose.moreStock')}
            onPress={() => setAll(true)}
          />
        )}
      </Wrap>
    </Field>
  );
}

export const DisposeSheet = sheetOf('actions.dispose', function DisposeForm({ onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ schema: disposeSchema, initialValues: BLANK, toInput, onSubmit });
  return (
    <SheetBody
      needsServer
      typed={form.dirty}
      actions={<Button label={t('dispose.send')} needsServer onPress={form.submit} />}
    >
      <RecipientChips form={form} />
      <StockInstructions form={form} />
      <TextField form={form} name="own_words" optional lines={1} />
      <DueChips form={form} />
    </SheetBody>
  );
});
