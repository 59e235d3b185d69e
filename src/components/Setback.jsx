import { useTranslation } from 'react-i18next';
import { useOnline } from '../context/ServicesContext';
import { useFeedback } from '../utils/useFeedback';
import { Button } from './Button';
import { Remark } from './Notice';

/** Says that a query failed, on a page that has something else to show. Offline, the banner does. */
export function Setback({ query, onRetry = query.refetch }) {
  const { t } = useTranslation();
  const { failureText } = useFeedback();
  if (!useOnline() || !query.error || query.isFetching) return null;
  return (
    <Remark tone="warning" text={failureText(query.error)}>
      <Button
        label={t('common.retry')}
        look="onPage"
        className="mt-1 self-start"
        onPress={onRetry}
      />
    </Remark>
  );
}
