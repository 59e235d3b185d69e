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

export function LetterTag({ of, value }) {
  const { t } = useTranslation();
  const tone = TONES[of][value];
  return tone ? <Tag tone={tone} label={t(`${of}.${value}`)} /> : null;
}

export function LetterTags({ letter }) {
  return (
    <>
      <LetterTag of="priority" value={letter.priority} />
      <LetterTag of="classification" value={letter.classification} />
    </>
  );
}
