import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { OfflineReason, PageBody } from '../../components/PageBody';
import { Row } from '../../components/Row';
import { Setback } from '../../components/Setback';
import { Words } from '../../components/Words';
import { useOverviewQuery } from '../../services/Admin/adminApi';

/** In the order in which a new organization needs them. `figure` is the part's key in the overview. */
const PARTS = [
  { screen: 'Units', texts: 'units', figure: 'units', icon: 'business-outline', tone: 'accent' },
  { screen: 'Users', texts: 'users', figure: 'users', icon: 'people-outline', tone: 'info' },
  {
    screen: 'Categories',
    texts: 'categories',
    figure: 'categories',
    icon: 'folder-outline',
    tone: 'warning',
  },
  {
    screen: 'Organization',
    texts: 'organization',
    figure: 'has_letterhead',
    icon: 'document-text-outline',
    tone: 'danger',
  },
];

function NextStep({ part, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-3xl bg-green p-4 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <Words look="label" tone="ink">
          {t('admin.step', { n: PARTS.indexOf(part) + 1, total: PARTS.length })}
        </Words>
        <Words look="title" tone="ink">
          {t(`${part.texts}.first`)}
        </Words>
        <Words tone="ink">{t(`${part.texts}.firstHint`)}</Words>
      </View>
      <Icon name="arrow-forward-circle" tone="ink" size={36} />
    </Pressable>
  );
}

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOverviewQuery();
  const overview = query.data;
  const lacking = overview && PARTS.find(({ figure }) => !overview[figure]);
  const to = (screen) => () => navigation.navigate(screen);

  return (
    <Page tab title={t('tabs.Admin')}>
      <PageBody>
        <Setback query={query} />
        {lacking && <NextStep part={lacking} onPress={to(lacking.screen)} />}
        <Card>
          {PARTS.map(({ screen, texts, figure, icon, tone }) => (
            <Row
              key={screen}
              icon={icon}
              tone={tone}
              title={t(`${texts}.title`)}
              detail={
                Number.isInteger(overview?.[figure]) &&
                t('admin.activeCount', { n: overview[figure], context: figure })
              }
              needsServer
              onPress={to(screen)}
            />
          ))}
          <Row
            icon="shield-checkmark-outline"
            tone="soft"
            title={t('log.title')}
            needsServer
            onPress={to('AdminLog')}
          />
          <OfflineReason />
        </Card>
      </PageBody>
    </Page>
  );
}
