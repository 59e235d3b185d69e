import { isConfidential } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { useDevice } from '../../context/ServicesContext';
import { useChangeLetterMutation } from '../../services/Letters/lettersApi';

/** Print and Share. A confidential attachment leaves the app only once the server has recorded that. */
export function HandOverButtons({ file: { bytes, name, mime }, attachment, letter }) {
  const { t } = useTranslation();
  const device = useDevice();
  const [changeLetter] = useChangeLetterMutation();
  const guarded = Boolean(letter) && isConfidential(letter);
  if (guarded && !letter.actions?.includes('print')) return null;
  const recorded = guarded && Boolean(attachment);

  async function handOver(way) {
    if (recorded)
      await changeLetter({
        id: letter.id,
        path: '/share',
        data: { attachment_id: attachment.id },
      }).unwrap();
    await device[way]({ bytes, name, mime });
  }

  const button = (way, icon) => (
    <IconButton
      label={t(`viewer.${way}`)}
      icon={icon}
      tone="on-ink"
      needsServer={recorded}
      onPress={() => handOver(way)}
    />
  );
  return (
    <>
      {mime === 'application/pdf' && button('print', 'print-outline')}
      {button('share', 'share-social-outline')}
    </>
  );
}
