import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Progress } from '../../components/Progress';
import { Words } from '../../components/Words';
import { useAccount } from '../../context/ServicesContext';
import { useFeedback } from '../../utils/useFeedback';
import { FileLine } from '../Letters/FileLine';

/** A file that is still on this phone only: waiting, on its way, or failed. */
export function UploadLine({ entry, file, ...line }) {
  const { t } = useTranslation();
  const { desk } = useAccount();
  const { failureText } = useFeedback();
  const fraction = useSelector((state) => state.unsent.progress[file.id]);
  const moving = fraction !== undefined;
  const status = moving
    ? t('files.uploading', { n: Math.round(fraction * 100) })
    : file.stage !== 'typed' && t(file.failure ? 'files.failed' : 'files.waiting');

  return (
    <FileLine file={file} status={status} {...line}>
      {moving && <Progress label={file.file_name} fraction={fraction} />}
      {!moving && file.failure && (
        <>
          <Words look="label" tone="danger">
            {failureText(file.failure)}
          </Words>
          <Button
            label={t('files.retry')}
            icon="refresh"
            look="quiet"
            onPress={() => void desk.retryFile(entry.id, file.id)}
          />
        </>
      )}
    </FileLine>
  );
}
