import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Remark } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useConfirm } from '../../context/ConfirmContext';
import { useAccount, useOnline } from '../../context/ServicesContext';
import { isRefusal } from '../../services/Http/failure';
import {
  contentOf,
  hasTyping,
  isIncoming,
  isSpent,
  isStuck,
  isWaiting,
  uploadsOf,
} from '../../services/Unsent/entry';
import { useDates } from '../../utils/useDates';
import { useFeedback } from '../../utils/useFeedback';
import { UploadLine } from './UploadLine';

const STANDINGS = [
  {
    name: 'refused',
    holds: (entry) => entry.refusal,
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
  { name: 'waiting', holds: isWaiting, icon: 'time-outline', tone: 'warning' },
  { name: 'typing', holds: hasTyping, icon: 'create-outline', tone: 'info' },
  { name: 'uploading', holds: () => true, icon: 'cloud-upload-outline', tone: 'info' },
];

/** What the clerk gets for a confidential letter, in place of the letter. */
function Receipt({ entry }) {
  const { t } = useTranslation();
  const { desk } = useAccount();
  const { agenda_number, number, received_date } = entry.receipt;
  const day = useDates().long(received_date);
  return (
    <Remark
      tone="accent"
      title={t('register.saved', { n: agenda_number })}
      text={t('register.receipt', { number, day })}
    >
      {!entry.files.length && (
        <Button
          label={t('register.noted')}
          look="onPage"
          className="mt-1 self-start"
          onPress={() => desk.dismissReceipt(entry.id)}
        />
      )}
    </Remark>
  );
}

function Standing({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, icon, tone } = STANDINGS.find(({ holds }) => holds(entry));

  function open() {
    if (name === 'uploading') navigation.navigate('Letter', { id: entry.letterId });
    else navigation.navigate(isIncoming(entry) ? 'Register' : 'Compose', { entryId: entry.id });
  }

  return (
    <Row
      icon={icon}
      tone={tone}
      title={contentOf(entry).values.subject.trim() || t('unsent.untitled')}
      detail={t(`unsent.${name}`)}
      onPress={open}
    />
  );
}

function UnsentCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { desk } = useAccount();
  const { failureText } = useFeedback();
  const confirm = useConfirm();
  const online = useOnline();

  async function giveUp(file) {
    if (await confirm('dropUpload', { name: file.file_name }))
      await desk.dropUpload(entry.id, file.id);
  }

  return (
    <Card className="border border-dashed border-line">
      {entry.receipt && !isWaiting(entry) ? <Receipt entry={entry} /> : <Standing entry={entry} />}
      {entry.refusal && <Remark tone="danger" text={failureText(entry.refusal)} />}
      {online && isStuck(entry) && <Remark tone="warning" text={t('unsent.stuck')} />}
      {uploadsOf(entry).map((file) => (
        <UploadLine
          key={file.id}
          entry={entry}
          file={file}
          onOpen={() =>
            navigation.navigate('Viewer', { unsent: file, letter: contentOf(entry).values })
          }
          tools={
            file.failure &&
            isRefusal(file.failure) && (
              <IconButton
                label={t('common.remove', { name: file.file_name })}
                icon="trash-outline"
                tone="danger"
                onPress={() => giveUp(file)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

/** The work that the server does not have yet: `incoming` letters, outgoing ones, or both. */
const isUnsent = (incoming) => (entry) =>
  !isSpent(entry) && (incoming === undefined || isIncoming(entry) === incoming);

const useUnsent = (incoming) =>
  useSelector((state) => state.unsent.entries).filter(isUnsent(incoming));

/** A receipt that only waits to be noted is for a letter that has arrived. */
export const useUnsentCount = () =>
  useUnsent().filter((entry) => !isSpent({ ...entry, receipt: null })).length;

/** Unlike the work itself, this does not change at each keystroke in a form. */
export const useHasUnsent = (incoming) =>
  useSelector((state) => state.unsent.entries.some(isUnsent(incoming)));

export function UnsentCards({ incoming }) {
  return useUnsent(incoming).map((entry) => <UnsentCard key={entry.id} entry={entry} />);
}
