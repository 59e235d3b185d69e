import { signInSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PasswordField } from '../../components/form/TextField';
import { EntryForm } from '../../features/Session/EntryForm';

export function EntranceScreen({ navigation }) {
  const { t } = useTranslation();
  const endedBy = useSelector((state) => state.session.endedBy);
  return (
    <EntryForm
      title={t('signIn.title')}
      url="/auth/sign-in"
      schema={signInSchema}
      notice={endedBy && { code: endedBy }}
      fields={(form, submit) => (
        <PasswordField form={form} name="password" enterKeyHint="go" onSubmitEditing={submit} />
      )}
      link={{ label: t('signIn.haveCode'), onPress: () => navigation.navigate('Activation') }}
    />
  );
}
