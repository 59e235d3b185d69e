import { addressingFaults, CLASSIFICATIONS, draftSchema, leads, PRIORITIES } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Remark } from '../../components/Notice';
import { Page } from '../../components/Page';
import { OfflineReason, PageBody } from '../../components/PageBody';
import { useConfirm } from '../../context/ConfirmContext';
import { useUser } from '../../context/ServicesContext';
import { usePerform } from '../../features/Letters/usePerform';
import { AddressCard, HeadlessWarning } from '../../features/Writing/AddressCard';
import { DiscardButton } from '../../features/Writing/DiscardButton';
import { FilesCard } from '../../features/Writing/FilesCard';
import { draftValues, replyValues } from '../../features/Writing/startingValues';
import { useLeave } from '../../features/Writing/useLeave';
import { useWork } from '../../features/Writing/useWork';
import { useFeedback } from '../../utils/useFeedback';

export function ComposeScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const user = useUser();
  const { done, failed, note } = useFeedback();
  const confirm = useConfirm();
  const perform = usePerform();
  const leave = useLeave(params.letter);

  const work = useWork({
    ...params,
    values: params.replyTo
      ? replyValues(params.replyTo, t('compose.replyPrefix'))
      : draftValues(params.letter),
    schema: draftSchema,
    check: (values, action) => action && addressingFaults(values),
    mayProceed: (action) => action !== 'approve' || confirm(action),
    needsAnswer: Boolean,
    async onSaved({ letter, secondDraft, uploads }, action) {
      if (letter && !secondDraft) {
        if (action) await uploads.then(() => perform(action, letter)).catch(failed);
        else done(t('compose.saved'));
      }
      leave(letter);
      // Only the draft syncs by itself, so the user must not think that the letter is on its way.
      if (action && !letter) note(t(`compose.onlySaved.${action}`));
    },
  });
  const { form, entry, letter, save } = work;
  const action =
    leads(user, form.values) && (!letter || letter.created_by === user.id)
      ? 'approve'
      : user.role === 'clerk' && 'submit';

  const actions = (
    <>
      <OfflineReason text={t('compose.offline')} />
      <Button label={t('compose.save')} look={action ? 'quiet' : 'main'} grow onPress={save} />
      {action && (
        <Button label={t(`actions.${action}`)} needsServer grow onPress={() => save(action)} />
      )}
    </>
  );

  return (
    <Page title={t('compose.title')} tools={<DiscardButton work={work} />}>
      <PageBody actions={actions}>
        {letter?.return_note && (
          <Remark tone="warning" title={t('letter.returnNote')} text={letter.return_note} />
        )}
        <AddressCard form={form} />
        <Card>
          <TextField form={form} name="subject" next="body" lines={2} />
          <ChoiceField form={form} name="classification" options={CLASSIFICATIONS} />
          <HeadlessWarning values={form.values} />
          <ChoiceField form={form} name="priority" options={PRIORITIES} />
          <TextField form={form} name="body" lines={7} />
        </Card>
        <FilesCard entry={entry} letter={letter} classification={form.values.classification} />
      </PageBody>
    </Page>
  );
}
