import { LANGUAGES } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Button } from '../../components/Button';
import { TextField, VERBATIM } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';
import { usePreferences, useServices } from '../../context/ServicesContext';
import { InkPage } from './InkPage';
import { ServerSheet } from './ServerSheet';

const PILL = 'min-h-11 max-w-full flex-row items-center gap-2 rounded-full px-4 active:opacity-70';

function LanguagePill() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { chooseLanguage } = useServices();
  const name = t(`language.${language}`);
  return (
    <Pressable
      role="button"
      aria-label={`${t('fields.language')}: ${name}`}
      onPress={() => chooseLanguage(LANGUAGES.find((other) => other !== language))}
      className={`${PILL} bg-ink-raised`}
    >
      <Icon name="globe-outline" tone="on-ink" size={18} />
      <Words look="label" tone="on-ink">
        {name}
      </Words>
    </Pressable>
  );
}

function ServerLine({ address, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable role="button" onPress={onPress} className={PILL}>
      <Icon name="server" tone="on-ink-soft" size={15} />
      <Words look="small" tone="on-ink-soft" numberOfLines={1} className="shrink">
        {address?.replace('https://', '') ?? t('signIn.noServer')}
      </Words>
      <Words look="label" tone="green">
        {t('common.change')}
      </Words>
    </Pressable>
  );
}

/** What Sign-in and Activation share. `fields(form, submit)` gives what follows the username. */
export function EntryForm({ title, url, schema, initialValues, fields, notice, link }) {
  const { t } = useTranslation();
  const { enter, serverAddress } = useServices();
  const [choosingServer, setChoosingServer] = useState(false);
  const form = useForm({
    schema,
    initialValues: { username: '', password: '', ...initialValues },
    quiet: true,
    onSubmit: (values) => (serverAddress() ? enter(url, values) : setChoosingServer(true)),
  });

  return (
    <InkPage
      title={title}
      failure={form.status ?? notice}
      top={<LanguagePill />}
      foot={<ServerLine address={serverAddress()} onPress={() => setChoosingServer(true)} />}
    >
      <TextField
        form={form}
        name="username"
        next={'code' in form.values ? 'code' : 'password'}
        label={t('signIn.username')}
        icon="person-outline"
        autoComplete="username"
        {...VERBATIM}
      />
      {fields(form, () => form.submit())}
      <Button label={title} onPress={form.submit} className="mt-1" />
      <Button look="link" {...link} />
      {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </InkPage>
  );
}
