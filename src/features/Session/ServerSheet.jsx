import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField, VERBATIM } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { readAddress } from '../../services/Http/address';

export const ServerSheet = sheetOf('signIn.serverTitle', function ServerForm({ onClose }) {
  const { t } = useTranslation();
  const { backend, prefer, serverAddress } = useServices();
  const form = useForm({
    initialValues: { address: serverAddress() ?? '' },
    check: ({ address }) => (readAddress(address, backend) ? {} : { address: 'bad_address' }),
    onSubmit({ address }) {
      prefer({ address });
      onClose();
    },
  });
  return (
    <SheetBody actions={<Button label={t('common.save')} onPress={form.submit} />}>
      <TextField
        form={form}
        name="address"
        hint={t('signIn.serverHint')}
        icon="server-outline"
        inputMode="url"
        autoFocus
        onSubmitEditing={() => form.submit()}
        {...VERBATIM}
      />
    </SheetBody>
  );
});
