import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { PagedList } from '../../components/list/PagedList';
import { Page } from '../../components/Page';
import { RowText } from '../../components/Row';
import { useConfirm } from '../../context/ConfirmContext';
import { useEndSessionMutation, useSessionsQuery } from '../../services/Account/accountApi';
import { useDates } from '../../utils/useDates';

function SessionCard({ session }) {
  const { t } = useTranslation();
  const dates = useDates();
  const confirm = useConfirm();
  const [endSession] = useEndSessionMutation();
  const name = session.device_name ?? t('devices.unnamed');

  async function end() {
    if (await confirm('endDevice')) await endSession(session.id).unwrap();
  }

  return (
    <Card className="flex-row items-center">
      <IconTile name="phone-portrait-outline" tone={session.current ? 'accent' : 'info'} />
      <RowText
        title={name}
        detail={
          session.current
            ? t('devices.current')
            : t('devices.lastUsed', { at: dates.moment(session.refreshed_at) })
        }
      />
      {!session.current && (
        <IconButton
          label={t('devices.end', { name })}
          icon="log-out-outline"
          tone="danger"
          needsServer
          onPress={end}
        />
      )}
    </Card>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('devices.title')}>
      <PagedList
        query={useSessionsQuery()}
        renderItem={({ item }) => <SessionCard session={item} />}
      />
    </Page>
  );
}
