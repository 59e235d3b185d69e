import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

// A value with no tone here, such as normal priority, needs no tag.
const TONES = {
  priority: { urgent: 'warning', very_urgent: 'danger' },
  classification: { restricted: 'soft', confidential: 'danger' },
  state: {
    draft: 'soft',
    awaiting_approval: 'warning',
    returned: 'danger',
    sent: 'accent',
    archived: 'info',
  },
  progress: { open: 'info', done: 'accent' },
  task: { open: 'info', overdue: 'danger', done: 'accent', withdrawn: 'soft' },
};

function NamedTag({ of, value }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[of][value]} label={t(`${of}.${value}`)} />;
}

// Most of a row's tags are absent, and should then cost a scrolling list nothing.
export const LetterTag = (tag) => (TONES[tag.of][tag.value] ? <NamedTag {...tag} /> : null);

export function LetterTags({ letter }) {
  return (
    <>
      <LetterTag of="priority" value={letter.priority} />
      <LetterTag of="classification" value={letter.classification} />
    </>
  );
}
