import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Words } from '../../components/Words';
import { useAccount, useServices } from '../../context/ServicesContext';
import { InkPage } from '../../features/Session/InkPage';

export function UnassignedScreen() {
  const { t } = useTranslation();
  const { signOut } = useServices();
  const { wake } = useAccount();
  return (
    <InkPage title={t('errors.no_unit')}>
      <Words tone="soft" className="text-center">
        {t('signIn.unassignedHint')}
      </Words>
      <Button label={t('signIn.checkAgain')} onPress={wake} />
      <Button label={t('profile.signOut')} look="link" onPress={signOut} />
    </InkPage>
  );
}
