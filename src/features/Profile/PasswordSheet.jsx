import { passwordChangeSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { useAccount } from '../../context/ServicesContext';
import { useFeedback } from '../../utils/useFeedback';

export const PasswordSheet = sheetOf('profile.password', function PasswordForm({ onClose }) {
  const { t } = useTranslation();
  const { lock } = useAccount();
  const { done } = useFeedback();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { current_password: '', password: '' },
    async onSubmit(passwords) {
      await lock.changePassword(passwords);
      done(t('profile.passwordChanged'));
      onClose();
    },
  });
  return (
    <SheetBody
      needsServer
      typed={form.dirty}
      actions={<Button label={t('common.save')} needsServer onPress={form.submit} />}
    >
      <PasswordField form={form} name="current_password" next="password" />
      <PasswordField form={form} name="password" isNew />
    </SheetBody>
  );
});
