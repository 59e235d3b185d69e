import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { useConfirm } from '../../context/ConfirmContext';
import { useAccount } from '../../context/ServicesContext';
import { hasTyping, mayBeDiscarded } from '../../services/Unsent/entry';

/** Going back keeps the work, so this is the one way to be rid of it. */
export function DiscardButton({ work: { form, entry } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { desk } = useAccount();
  const confirm = useConfirm();
  if (!form.dirty && !mayBeDiscarded(entry)) return null;

  async function discard() {
    if (!(await confirm(hasTyping(desk.get(entry.id)) ? 'discardTyping' : 'discardUnsent'))) return;
    await desk.discard(entry.id);
    navigation.goBack();
  }

  return (
    <IconButton label={t('common.discard')} icon="trash-outline" tone="on-ink" onPress={discard} />
  );
}
