import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { Card, Fact } from '../../components/Card';
import { Remark } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { Progress } from '../../components/Progress';
import { Words } from '../../components/Words';
import { SAVED_DAYS, SAVED_FILE_BYTES, SAVED_TEXT_BYTES } from '../../constants/phone';
import { useAccount } from '../../context/ServicesContext';
import { FileLine } from '../../features/Letters/FileLine';
import { UnsentCards, useUnsentCount } from '../../features/Unsent/UnsentCards';
import { sizeOfDownloads } from '../../services/Saved/downloads';
import { fileSize } from '../../utils/words';

function Gauge({ label, used, room }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  return (
    <>
      <Fact
        label={label}
        value={t('storage.used', {
          used: fileSize(used, language),
          room: fileSize(room, language),
        })}
      />
      <Progress label={label} fraction={used / room} />
    </>
  );
}

export function StorageScreen({ navigation }) {
  const { t } = useTranslation();
  const { shelf, letters, downloads } = useAccount();
  const kept = useSelector((state) => state.downloads);
  const waiting = useUnsentCount();
  const [[count, size], setSaved] = useState([0, 0]);
  useEffect(
    () => void Promise.all([letters.count(), shelf.size()]).then(setSaved),
    [letters, shelf],
  );

  return (
    <Page title={t('storage.title')}>
      <PageBody>
        <Remark
          tone={waiting ? 'info' : 'accent'}
          text={t(waiting ? 'storage.waitingCount' : 'storage.nothingWaiting', { n: waiting })}
        />
        <UnsentCards />
        <Card title={t('storage.saved')}>
          <Gauge label={t('storage.letters', { n: count })} used={size} room={SAVED_TEXT_BYTES} />
          <Gauge
            label={t('storage.files', { n: kept.length })}
            used={sizeOfDownloads(kept)}
            room={SAVED_FILE_BYTES}
          />
          <Words look="small" tone="soft">
            {t('storage.hint', { n: SAVED_DAYS })}
          </Words>
          {[...kept].reverse().map((download) => (
            <FileLine
              key={download.attachment.id}
              file={download.attachment}
              status={download.letter.number}
              onOpen={() => navigation.navigate('Viewer', download)}
              tools={
                <IconButton
                  label={t('common.remove', { name: download.attachment.file_name })}
                  icon="trash-outline"
                  tone="soft"
                  onPress={() =>
                    downloads.drop(({ attachment }) => attachment.id === download.attachment.id)
                  }
                />
              }
            />
          ))}
        </Card>
      </PageBody>
    </Page>
  );
}
