import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';

/** What an admin finds on the three letter tabs. */
export function NoLettersScreen({ route, navigation }) {
  const { t } = useTranslation();
  return (
    <Page tab title={t(`tabs.${route.name}`)}>
      <PageBody>
        <Notice
          icon="lock-closed-outline"
          title={t('admin.noLetters')}
          hint={t('admin.noLettersHint')}
        >
          <Button label={t('admin.open')} onPress={() => navigation.navigate('Admin')} />
        </Notice>
      </PageBody>
    </Page>
  );
}
