import { useNavigation } from '@react-navigation/native';
import { ATTACHMENT_TYPES, isRegistered, LIMITS, Refusal } from '@warkat/rules';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Wrap } from '../../components/Chip';
import { Remark } from '../../components/Notice';
import { Words } from '../../components/Words';
import { useConfirm } from '../../context/ConfirmContext';
import { useAccount, useDevice } from '../../context/ServicesContext';
import { contentOf } from '../../services/Unsent/entry';
import { useFeedback } from '../../utils/useFeedback';
import { FileLine } from '../Letters/FileLine';
import { UploadLine } from '../Unsent/UploadLine';

// Chat apps save PDFs with no type; the bytes decide in the end.
const OFFERED_TYPES = [...ATTACHMENT_TYPES, 'application/octet-stream'];

/** A form's attachments: those that the server has, those still on the phone, and ways to add more. */
export const FilesCard = memo(function FilesCard({ entry, letter, classification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const { desk } = useAccount();
  const { failureText } = useFeedback();
  const confirm = useConfirm();
  const [refused, setRefused] = useState([]);

  const stays = ({ id }) => !contentOf(entry).removedIds.includes(id);
  const own = entry.files.filter(stays);
  const theirs = (letter?.attachments ?? []).filter(
    (file) => stays(file) && file.state !== 'withdrawn' && !own.some(({ id }) => id === file.id),
  );
  const room = LIMITS.filesPerLetter - own.length - theirs.length;

  async function pick() {
    const failures = [];
    let added = 0;
    for (const { name, size, read } of await device.pickFiles({
      types: OFFERED_TYPES,
      multiple: true,
    })) {
      try {
        if (size > LIMITS.fileBytes) throw new Refusal('file_too_large');
        if (added >= room) throw new Refusal('too_many_files');
        await desk.addFile(entry.id, { name, bytes: await read() });
        added += 1;
      } catch (failure) {
        failures.push({ name, failure });
      }
    }
    setRefused(failures);
  }

  async function remove(file) {
    // A scan made in the app exists nowhere else, so every removal asks.
    const question =
      file.state === 'stored' && isRegistered(letter) ? 'withdrawScan' : 'removeFile';
    if (await confirm(question)) await desk.removeFile(entry.id, file.id);
  }

  const removal = (file) => (
    <IconButton
      label={t('common.remove', { name: file.file_name })}
      icon="close-circle"
      tone="soft"
      onPress={() => remove(file)}
    />
  );
  const view = (params) => () => navigation.navigate('Viewer', params);

  return (
    <Card title={t('files.title')}>
      {theirs.map((file) => (
        <FileLine
          key={file.id}
          file={file}
          status={file.state === 'pending' && t('files.pending')}
          tools={removal(file)}
          onOpen={file.state === 'stored' && view({ attachment: file, letter })}
        />
      ))}
      {own.map((file) => (
        <UploadLine
          key={file.id}
          entry={entry}
          file={file}
          tools={removal(file)}
          onOpen={view({ unsent: file, letter: { classification } })}
        />
      ))}
      {refused.map(({ name, failure }, place) => (
        <Remark key={place} tone="danger" title={name} text={failureText(failure)} />
      ))}
      <Wrap>
        <Button
          label={entry.pages.length ? t('scan.resume', { n: entry.pages.length }) : t('scan.title')}
          icon="camera-outline"
          look="quiet"
          grow
          disabled={room < 1 && !entry.pages.length}
          onPress={() => navigation.navigate('Scan', { entryId: entry.id })}
        />
        <Button
          label={t('files.choose')}
          icon="attach"
          look="quiet"
          grow
          disabled={room < 1}
          onPress={pick}
        />
      </Wrap>
      <Words look="small" tone="soft">
        {t('files.hint')}
      </Words>
    </Card>
  );
});
