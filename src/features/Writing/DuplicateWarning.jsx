import { duplicatesSchema, faultsOf } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Remark } from '../../components/Notice';
import { useOnline } from '../../context/ServicesContext';
import { useDuplicatesQuery } from '../../services/Letters/lettersApi';
import { useDates } from '../../utils/useDates';
import { useSettled } from '../../utils/useSettled';
import { dotted } from '../../utils/words';

/** Warns, while the clerk is still typing, that the unit already has this sender's number. */
export function DuplicateWarning({ values, letterId }) {
  const { t } = useTranslation();
  const dates = useDates();
  const asked = {
    sender_external: useSettled(values.sender_external, 500),
    number: useSettled(values.number, 500),
  };
  const skip = !useOnline() || Object.keys(faultsOf(duplicatesSchema, asked)).length > 0;
  const twin = useDuplicatesQuery(asked, { skip }).currentData?.find(({ id }) => id !== letterId);
  if (!twin) return null;
  const agenda = twin.agenda_number && t('letter.agenda', { n: twin.agenda_number });
  return (
    <Remark
      tone="warning"
      title={t('register.duplicate')}
      text={dotted(agenda, dates.long(twin.received_date), twin.subject)}
    />
  );
}
