import { unlockSchema } from '@warkat/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Words } from '../../components/Words';
import { useAccount, usePreferences, useServices, useUser } from '../../context/ServicesContext';
import { InkPage } from '../../features/Session/InkPage';
import { useSignOut } from '../../features/Session/useSignOut';

export function LockScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const signOut = useSignOut();
  const { lock } = useAccount();
  const { sharedPhone } = usePreferences();
  const [phoneHasLock, setPhoneHasLock] = useState(false);
  useEffect(() => void device.owner.canConfirm().then(setPhoneHasLock), [device]);
  const byPhone = phoneHasLock && !sharedPhone;

  const form = useForm({
    schema: unlockSchema,
    initialValues: { password: '' },
    quiet: true,
    onSubmit: ({ password }) => lock.unlockWithPassword(password),
  });

  return (
    <InkPage title={t('lock.title')} failure={form.status}>
      <Words tone="soft" className="text-center">
        {useUser().full_name}
      </Words>
      {byPhone && (
        <Button
          label={t('lock.withPhone')}
          icon="finger-print"
          onPress={() =>
            lock.unlockWithPhone({ message: t('lock.prompt'), cancel: t('common.cancel') })
          }
        />
      )}
      <PasswordField
        form={form}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={() => form.submit()}
      />
      <Button label={t('lock.unlock')} look={byPhone ? 'onPage' : 'main'} onPress={form.submit} />
      <Button label={t('profile.signOut')} look="link" onPress={signOut} />
    </InkPage>
  );
}
