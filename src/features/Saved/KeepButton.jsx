import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { useAccount } from '../../context/ServicesContext';
import { useFeedback } from '../../utils/useFeedback';

export const useIsKept = (id) =>
  useSelector((state) => state.downloads.some(({ attachment }) => attachment.id === id));

/** Downloads an attachment for offline reading. `bytes` spares the download if they are at hand. */
export function KeepButton({ attachment, letter, bytes, tone, onProgress }) {
  const { t } = useTranslation();
  const { downloads } = useAccount();
  const { done } = useFeedback();
  if (useIsKept(attachment.id)) return null;

  async function keep() {
    const whole =
      bytes ??
      (await downloads.read(attachment, letter, { onProgress }).finally(() => onProgress?.(null)));
    await downloads.keep(attachment, letter, whole);
    done(t('files.kept'));
  }

  return (
    <IconButton
      label={t('files.keep', { name: attachment.file_name })}
      icon="download-outline"
      tone={tone}
      needsServer={!bytes}
      onPress={keep}
    />
  );
}
