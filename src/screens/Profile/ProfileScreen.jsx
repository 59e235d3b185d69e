import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Dashes, Fact } from '../../components/Card';
import { Page } from '../../components/Page';
import { OfflineReason, PageBody } from '../../components/PageBody';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useUser } from '../../context/ServicesContext';
import { useCounts } from '../../features/Letters/useCounts';
import { PasswordSheet } from '../../features/Profile/PasswordSheet';
import { PreferencesCard } from '../../features/Profile/PreferencesCard';
import { useSignOut } from '../../features/Session/useSignOut';
import { useUnsentCount } from '../../features/Unsent/UnsentCards';
import { dotted } from '../../utils/words';

const initialsOf = (name) =>
  name
    .split(' ')
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

function IdentityCard({ user }) {
  const { t } = useTranslation();
  const title = dotted(user.rank, user.post);
  return (
    <Card>
      <View className="flex-row items-center gap-3.5">
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-green">
          <Words look="title" tone="ink" allowFontScaling={false}>
            {initialsOf(user.full_name)}
          </Words>
        </View>
        <View className="flex-1">
          <Words look="title">{user.full_name}</Words>
          {Boolean(title) && (
            <Words look="small" tone="soft">
              {title}
            </Words>
          )}
        </View>
      </View>
      <Dashes />
      <View className="gap-1.5">
        <Fact
          label={t('fields.unit_id')}
          value={user.unit_id && `${user.unit_name} (${user.unit_code})`}
        />
        <Fact
          label={t('fields.role')}
          value={dotted(t(`role.${user.role}`), user.acting && t('acting.short'))}
        />
        <Fact label={t('fields.username')} value={user.username} />
      </View>
    </Card>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const flags = useCounts()?.log_flags;
  const waiting = useUnsentCount();
  const [changingPassword, setChangingPassword] = useState(false);
  const to = (screen) => () => navigation.navigate(screen);

  return (
    <Page tab title={t('tabs.Profile')}>
      <PageBody>
        <IdentityCard user={user} />
        {user.role === 'head' && (
          <Card>
            <Row
              icon="people-outline"
              title={t('acting.title')}
              detail={t('acting.hint')}
              needsServer
              onPress={to('ActingHead')}
            />
            <Row
              icon="shield-checkmark-outline"
              tone="warning"
              title={t('log.unitTitle')}
              detail={t('log.unitHint')}
              needsServer
              onPress={to('UnitLog')}
            >
              {flags > 0 && <Tag tone="danger" label={t('log.newCount', { n: flags })} />}
            </Row>
          </Card>
        )}
        <Card>
          {user.role !== 'admin' && (
            <Row
              icon="save-outline"
              title={t('storage.title')}
              detail={t(waiting ? 'storage.waitingCount' : 'storage.nothingWaiting', {
                n: waiting,
              })}
              onPress={to('Storage')}
            />
          )}
          <Row
            icon="phone-portrait-outline"
            tone="info"
            title={t('devices.title')}
            needsServer
            onPress={to('Devices')}
          />
          <Row
            icon="key-outline"
            tone="warning"
            title={t('profile.password')}
            needsServer
            onPress={() => setChangingPassword(true)}
          />
          <OfflineReason />
        </Card>
        <PreferencesCard />
        <Button
          label={t('profile.signOut')}
          icon="log-out-outline"
          look="danger"
          onPress={signOut}
        />
      </PageBody>
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}
