import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/Icon';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { Progress } from '../../components/Progress';
import { useCaptureGuard } from '../../features/Detail/useLetter';
import { KeepButton } from '../../features/Saved/KeepButton';
import { HandOverButtons } from '../../features/Viewer/HandOverButtons';
import { PdfView } from '../../features/Viewer/PdfView';
import { PictureView } from '../../features/Viewer/PictureView';
import { useShownFile } from '../../features/Viewer/useShownFile';
import { useLetterQuery } from '../../services/Letters/lettersApi';

export function ViewerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { attachment } = params;
  const file = useShownFile(params);
  // The letter may be made confidential, or be taken from the user, while its file is open.
  const { currentData: letter = params.letter, error } = useLetterQuery(params.letter?.id, {
    skip: !params.letter?.id,
  });
  const failure = error?.status === 403 ? error : file.failure;
  useCaptureGuard(letter);

  if (failure || !file.bytes) {
    return (
      <Page title={file.name} titleLook="heading">
        <PageBody>
          {failure ? (
            <FailureNotice failure={failure} onRetry={file.retry} />
          ) : (
            <Notice icon="cloud-download-outline" title={t('viewer.loading')}>
              {file.fraction ? (
                <Progress label={t('viewer.loading')} fraction={file.fraction} />
              ) : (
                <Spinner />
              )}
            </Notice>
          )}
        </PageBody>
      </Page>
    );
  }

  const tools = (
    <>
      {attachment && (
        <KeepButton attachment={attachment} letter={letter} bytes={file.bytes} tone="on-ink" />
      )}
      <HandOverButtons file={file} attachment={attachment} letter={letter} />
    </>
  );
  return (
    <Page title={file.name} titleLook="heading" tools={tools}>
      {file.mime === 'application/pdf' ? <PdfView file={file} /> : <PictureView file={file} />}
    </Page>
  );
}
