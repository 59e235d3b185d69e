import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';

/** Makes a function that asks whether what was typed may be thrown away. */
export function useDiscardQuestion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (what = 'message') =>
    confirm({
      title: t('discard.title'),
      message: t(`discard.${what}`),
      action: t('discard.action'),
      danger: true,
    });
}

/** Asks that question when the user leaves the screen of a form with unsaved changes. */
export function useLeaveGuard(form, saved = false) {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  usePreventRemove(form.dirty && !form.isSubmitting && !saved, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
}
