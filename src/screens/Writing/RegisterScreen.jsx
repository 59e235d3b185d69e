import {
  CLASSIFICATIONS,
  isConfidential,
  lowersClassification,
  PRIORITIES,
  registerSchema,
} from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { Remark } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { useUser } from '../../context/ServicesContext';
import { DiscardButton } from '../../features/Writing/DiscardButton';
import { DuplicateWarning } from '../../features/Writing/DuplicateWarning';
import { FilesCard } from '../../features/Writing/FilesCard';
import { registerValues } from '../../features/Writing/startingValues';
import { useLeave } from '../../features/Writing/useLeave';
import { useWork } from '../../features/Writing/useWork';
import { useDates } from '../../utils/useDates';
import { useFeedback } from '../../utils/useFeedback';

/** `previous` tells a clerk with a pile what became of the letter before this one. */
export function RegisterScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const isHead = useUser().role === 'head';
  const today = useDates().today();
  const { done } = useFeedback();
  const leave = useLeave(params.letter);

  const work = useWork({
    ...params,
    values: registerValues(params.letter, today),
    schema: registerSchema,
    onSaved({ letter }, intent) {
      if (letter && params.letter) done(t('common.saved'));
      if (intent !== 'next' || !navigation.isFocused())
        return leave(letter, { justRegistered: true });
      const previous = letter
        ? { title: t('register.saved', { n: letter.agenda_number }), text: letter.number }
        : { text: t('unsent.savedHere') };
      navigation.replace('Register', { previous });
    },
  });
  const { form, entry, letter, save } = work;
  const [correcting] = useState(entry.version !== null);
  const mayChoose = (classification) =>
    isHead || !correcting || !lowersClassification(entry.base.classification, classification);

  const actions = (
    <>
      {!correcting && (
        <Button label={t('register.saveAndNext')} look="quiet" grow onPress={() => save('next')} />
      )}
      <Button label={t('common.save')} grow onPress={save} />
    </>
  );

  return (
    <Page
      title={t(correcting ? 'actions.correct' : 'register.title')}
      tools={<DiscardButton work={work} />}
    >
      <PageBody actions={actions}>
        {params.previous && <Remark tone="accent" {...params.previous} />}
        <Card>
          <TextField form={form} name="sender_external" next="number" autoCapitalize="words" />
          <TextField form={form} name="number" autoCapitalize="characters" autoCorrect={false} />
          {!form.isSubmitting && (
            <DuplicateWarning values={form.values} letterId={entry.letterId} />
          )}
          <DateField form={form} name="letter_date" max={today} />
          <DateField form={form} name="received_date" max={today} />
        </Card>
        <Card>
          <TextField form={form} name="subject" next="summary" lines={2} />
          <ChoiceField
            form={form}
            name="classification"
            options={CLASSIFICATIONS.filter(mayChoose)}
            hint={!isHead && isConfidential(form.values) && t('register.confidentialHint')}
          />
          <ChoiceField form={form} name="priority" options={PRIORITIES} />
          <TextField form={form} name="summary" optional lines={3} />
        </Card>
        <FilesCard entry={entry} letter={letter} classification={form.values.classification} />
      </PageBody>
    </Page>
  );
}
