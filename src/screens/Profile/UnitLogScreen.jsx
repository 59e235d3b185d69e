import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { ActionBar, OfflineReason } from '../../components/PageBody';
import { LogList } from '../../features/Admin/LogList';
import { useCounts } from '../../features/Letters/useCounts';
import { useMarkLogSeenMutation, useUnitLogInfiniteQuery } from '../../services/Account/accountApi';

export function UnitLogScreen() {
  const { t } = useTranslation();
  const query = useUnitLogInfiniteQuery();
  const flags = useCounts()?.log_flags;
  const [markSeen] = useMarkLogSeenMutation();
  const newest = query.data?.pages[0].items[0];
  return (
    <Page title={t('log.unitTitle')}>
      <LogList query={query} />
      {flags > 0 && newest && (
        <ActionBar>
          <OfflineReason />
          <Button
            label={t('log.markSeen', { n: flags })}
            icon="checkmark-done"
            needsServer
            grow
            onPress={() => markSeen(newest.id).unwrap()}
          />
        </ActionBar>
      )}
    </Page>
  );
}
