import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../context/ConfirmContext';

/** Asks a question when the user leaves a screen on which something is `unsaved`. */
export function useLeaveGuard(unsaved, question = 'discardTyping') {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
