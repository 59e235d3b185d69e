import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { SecondTapShield } from '../../components/SecondTapShield';
import { Pending } from '../../components/Skeletons';
import { AttachmentsCard } from '../../features/Detail/AttachmentsCard';
import { HeadCard } from '../../features/Detail/HeadCard';
import { buttonsOf, LetterButtons, LetterMenus } from '../../features/Detail/LetterControls';
import { LetterRemarks } from '../../features/Detail/LetterRemarks';
import { ThreadCard } from '../../features/Detail/ThreadCard';
import { Timeline } from '../../features/Detail/Timeline';
import { TraceCard } from '../../features/Detail/TraceCard';
import { useCaptureGuard, useLetter, useMarkRead } from '../../features/Detail/useLetter';
import { useLetterActions } from '../../features/Detail/useLetterActions';
import { DispositionsCard } from '../../features/Dispositions/DispositionsCard';

/** `following` are the letters after this one in the list that it was opened from. */
export function LetterScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id, following = [], justRegistered } = route.params;
  const { letter, query } = useLetter(id);
  const { run, sheet, acted } = useLetterActions(letter);
  const markingRead = useMarkRead(letter, !justRegistered);
  useCaptureGuard(letter);

  if (!letter) {
    return (
      <Page title={t('letter.title')}>
        <PageBody>
          <Pending query={query} />
        </PageBody>
      </Page>
    );
  }

  const offersNext = acted && following.length > 0;
  const next = () =>
    navigation.replace('Letter', { id: following[0], following: following.slice(1) });
  const buttons = buttonsOf(letter).filter((action) => action !== 'read' || !markingRead);
  // A letter just registered is for the head to see, so its clerk is not urged to archive it.
  const quiet = offersNext || (justRegistered && !buttons.includes('dispose'));
  const actions = (offersNext || buttons.length > 0) && (
    <>
      <LetterButtons actions={buttons} run={run} quiet={quiet} />
      {offersNext && <Button label={t('letter.next')} icon="arrow-forward" grow onPress={next} />}
      <SecondTapShield key={buttons.join()} />
    </>
  );

  return (
    <Page title={t('letter.title')} tools={<LetterMenus letter={letter} run={run} />}>
      <PageBody actions={actions}>
        <LetterRemarks letter={letter} query={query} justRegistered={justRegistered} />
        <HeadCard letter={letter} />
        <AttachmentsCard letter={letter} />
        <DispositionsCard letter={letter} run={run} />
        <TraceCard letter={letter} />
        <ThreadCard letter={letter} />
        <Timeline letter={letter} />
      </PageBody>
      {sheet}
    </Page>
  );
}
