import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/ServicesContext';
import { useDates } from '../../utils/useDates';
import { buildScanPdf } from './buildScanPdf';

/** Makes the function that turns an entry's photographed pages, if it has any, into one attachment. */
export function useBindScan() {
  const { t } = useTranslation();
  const { desk } = useAccount();
  const { today } = useDates();

  return async (entryId) => {
    const { pages } = desk.get(entryId);
    if (!pages.length) return;
    const whole = await Promise.all(
      pages.map(async (page) => ({ ...page, bytes: await desk.readBlob(page.blob) })),
    );
    await desk.addFile(
      entryId,
      { name: `${t('scan.fileName', { day: today() })}.pdf`, bytes: await buildScanPdf(whole) },
      { pages: [] },
    );
  };
}
