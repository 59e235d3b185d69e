import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { useAccount } from '../../context/ServicesContext';
import { hasTyping } from '../../services/Unsent/entry';
import { useDiscardQuestion } from '../../utils/useDiscardQuestion';

/** Going back keeps the work, so this is the one way to be rid of it. */
export function DiscardButton({ work: { form, entry } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { desk } = useAccount();
  const mayDiscard = useDiscardQuestion();
  if (!form.dirty && !hasTyping(entry) && !entry.saved) return null;

  async function discard() {
    if (!(await mayDiscard(hasTyping(desk.get(entry.id)) ? 'message' : 'unsent'))) return;
    await desk.discard(entry.id);
    navigation.goBack();
  }

  return (
    <IconButton label={t('discard.action')} icon="trash-outline" tone="on-ink" onPress={discard} />
  );
}
