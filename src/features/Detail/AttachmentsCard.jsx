import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { Progress } from '../../components/Progress';
import { FileLine } from '../Letters/FileLine';
import { KeepButton, useIsKept } from '../Saved/KeepButton';
import { UploadLine } from '../Unsent/UploadLine';

function StoredLine({ attachment, letter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [fraction, setFraction] = useState(null);
  return (
    <FileLine
      file={attachment}
      status={useIsKept(attachment.id) && t('files.onPhone')}
      onOpen={() => navigation.navigate('Viewer', { attachment, letter })}
      tools={<KeepButton attachment={attachment} letter={letter} onProgress={setFraction} />}
    >
      {fraction !== null && <Progress label={attachment.file_name} fraction={fraction} />}
    </FileLine>
  );
}

export function AttachmentsCard({ letter }) {
  const { t } = useTranslation();
  const entry = useSelector((state) =>
    state.unsent.entries.find(({ letterId }) => letterId === letter.id),
  );
  if (!letter.attachments.length) return null;
  return (
    <Card title={t('files.title')}>
      {letter.attachments.map((attachment) => {
        const { id, state } = attachment;
        if (state === 'stored')
          return <StoredLine key={id} attachment={attachment} letter={letter} />;
        const own = entry?.files.find((file) => file.id === id);
        return own ? (
          <UploadLine key={id} entry={entry} file={own} />
        ) : (
          <FileLine key={id} file={attachment} status={t(`files.${state}`)} />
        );
      })}
    </Card>
  );
}
