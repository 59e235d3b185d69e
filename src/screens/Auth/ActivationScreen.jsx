import { activateSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../../components/form/TextField';
import { EntryForm } from '../../features/Session/EntryForm';

export function ActivationScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <EntryForm
      title={t('signIn.activate')}
      url="/auth/activate"
      schema={activateSchema}
      initialValues={{ code: '' }}
      fields={(form, submit) => (
        <>
          <TextField
            form={form}
            name="code"
            next="password"
            label={t('signIn.code')}
            hint={t('signIn.codeHint')}
            icon="key-outline"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <PasswordField
            form={form}
            name="password"
            isNew
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </>
      )}
      link={{ label: t('signIn.back'), onPress: navigation.goBack }}
    />
  );
}
