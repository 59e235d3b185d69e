import { useTranslation } from 'react-i18next';
import { useChangeLetterMutation } from '../../services/Letters/lettersApi';
import { useFeedback } from '../../utils/useFeedback';

/** Makes the function that carries out an action on a letter, and says so. */
export function usePerform() {
  const { t } = useTranslation();
  const { done } = useFeedback();
  const [changeLetter] = useChangeLetterMutation();

  return async function perform(action, { id, version }, data) {
    const call =
      action === 'delete'
        ? { method: 'DELETE' }
        : { path: `/${action.replace('_', '-')}`, data: { version, ...data } };
    const { number } = await changeLetter({ id, ...call }).unwrap();
    done(t(`outcomes.${action}`, { number }));
  };
}
