import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { LogList } from '../../features/Admin/LogList';
import { useAdminLogInfiniteQuery } from '../../services/Admin/adminApi';

export function AdminLogScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('log.title')}>
      <LogList query={useAdminLogInfiniteQuery()} />
    </Page>
  );
}
