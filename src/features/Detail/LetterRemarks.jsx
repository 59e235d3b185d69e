import { isConfidential } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Remark } from '../../components/Notice';
import { Setback } from '../../components/Setback';
import { Words } from '../../components/Words';
import { useOnline } from '../../context/ServicesContext';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';
import { isMine, standingOf } from '../Letters/wording';

function OwnTask({ task }) {
  const { t } = useTranslation();
  const dates = useDates();
  const overdue = standingOf(task, dates.today()) === 'overdue';
  const tone = overdue ? 'warning' : 'info';
  return (
    <Remark tone={tone} icon="arrow-redo" title={t('task.yours')} text={task.instruction}>
      {task.due_date && (
        <Words look="label" tone={tone}>
          {dotted(t('task.due', { day: dates.short(task.due_date) }), overdue && t('task.overdue'))}
        </Words>
      )}
    </Remark>
  );
}

/** What the user must know before reading the letter itself. */
export function LetterRemarks({ letter, query, justRegistered }) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <Setback query={query} />
      {justRegistered && (
        <Remark
          tone="accent"
          title={t('register.saved', { n: letter.agenda_number })}
          text={t('register.writeNumber')}
        />
      )}
      {letter.return_note && (
        <Remark tone="warning" title={t('letter.returnNote')} text={letter.return_note} />
      )}
      {letter.partial && !online && (
        <Remark
          text={t(isConfidential(letter) ? 'letter.confidentialOffline' : 'letter.notSaved')}
        />
      )}
      {letter.dispositions.filter(isMine).map((task) => (
        <OwnTask key={task.id} task={task} />
      ))}
    </>
  );
}
