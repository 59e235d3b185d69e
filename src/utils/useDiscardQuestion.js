import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';

/** Makes a function that asks whether what was typed may be thrown away. */
export function useDiscardQuestion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (what = 'message') =>
    confirm({
      title: t('discard.title', { context: what }),
      message: t(`discard.${what}`),
      action: t('discard.action', { context: what }),
      danger: true,
    });
}

/** Asks that question when the user leaves a screen on which something is `unsaved`. */
export function useLeaveGuard(unsaved, what) {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayDiscard(what)) navigation.dispatch(data.action);
  });
}
