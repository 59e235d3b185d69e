import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Spinner } from '../../components/Icon';
import { Notice, Remark } from '../../components/Notice';
import { PageBody } from '../../components/PageBody';
import { usePalette } from '../../context/PaletteContext';
import { useAccount, useDevice } from '../../context/ServicesContext';
import { PdfPages } from './PdfPages';
import { ZoomBar } from './ZoomBar';

function PasswordPrompt({ wrong, onEnter }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { password: '' },
    check: ({ password }) => (password ? {} : { password: 'required' }),
    onSubmit: ({ password }) => onEnter(password),
  });
  return (
    <PageBody>
      <Card title={t('viewer.locked')}>
        {wrong && <Remark tone="danger" text={t('viewer.wrongPassword')} />}
        <PasswordField
          form={form}
          name="password"
          label={t('viewer.password')}
          autoComplete="off"
          autoFocus
          onSubmitEditing={() => form.submit()}
        />
        <Button label={t('viewer.open')} onPress={form.submit} />
      </Card>
    </PageBody>
  );
}

function Cover({ state, onPassword }) {
  const { t } = useTranslation();
  if (state === 'failed')
    return (
      <Notice
        icon="alert-circle-outline"
        tone="warning"
        title={t('viewer.broken')}
        hint={t('viewer.brokenHint')}
      />
    );
  if (state === 'loading')
    return (
      <View className="p-16">
        <Spinner size="large" />
      </View>
    );
  return <PasswordPrompt wrong={state === 'wrong_password'} onEnter={onPassword} />;
}

export function PdfView({ file }) {
  const { WebFrame } = useDevice();
  const { lock } = useAccount();
  const { colors } = usePalette();
  const [status, setStatus] = useState({ state: 'loading', zoom: 1 });
  const [password, setPassword] = useState();
  const ready = status.state === 'ready';

  function follow(next) {
    lock.touch();
    setStatus(next);
  }

  return (
    <View className="flex-1">
      <PdfPages
        Frame={WebFrame}
        bytes={file.bytes}
        password={password}
        zoom={status.zoom}
        background={colors.page}
        label={file.name}
        onStatus={follow}
      />
      {ready ? (
        <ZoomBar {...status} onZoom={(zoom) => setStatus({ ...status, zoom })} />
      ) : (
        <View className="absolute inset-0 bg-page">
          <Cover state={status.state} onPassword={setPassword} />
        </View>
      )}
    </View>
  );
}
