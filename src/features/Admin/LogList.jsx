import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Dashes } from '../../components/Card';
import { Changes } from '../../components/Changes';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';

function Entry({ entry }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <Card>
      <View className="gap-1">
        {entry.unseen && <Tag tone="danger" label={t(`log.flags.${entry.flag}`)} />}
        <Words look="heading">
          {dotted(
            t(`log.actions.${entry.action}`, { kind: t(`log.kinds.${entry.target_kind}`) }),
            entry.target_name,
          )}
        </Words>
        <Words look="small" tone="soft">
          {dotted(entry.actor_name ?? t('log.commandLine'), dates.moment(entry.at))}
        </Words>
        {Object.keys(entry.changes ?? {}).length > 0 && <Dashes />}
        <Changes changes={entry.changes} />
      </View>
    </Card>
  );
}

export function LogList({ query }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <Entry entry={item} />}
      empty={
        <Notice icon="shield-checkmark-outline" title={t('log.empty')} hint={t('log.emptyHint')} />
      }
    />
  );
}
