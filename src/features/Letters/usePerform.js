import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../context/ConfirmContext';
import { useChangeLetterMutation } from '../../services/Letters/lettersApi';
import { useFeedback } from '../../utils/useFeedback';

const DESTRUCTIVE = ['delete', 'withdraw'];

/** `perform` carries out an action on a letter and says so; `ask` is the question before it. */
export function usePerform() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { done } = useFeedback();
  const [changeLetter] = useChangeLetterMutation();

  return {
    ask: (action) =>
      confirm({
        ...t(`questions.${action}`, { returnObjects: true }),
        danger: DESTRUCTIVE.includes(action),
      }),

    async perform(action, { id, version }, data) {
      const call =
        action === 'delete'
          ? { method: 'DELETE' }
          : { path: `/${action.replace('_', '-')}`, data: { version, ...data } };
      const { number } = await changeLetter({ id, ...call }).unwrap();
      done(t(`outcomes.${action}`, { number }));
    },
  };
}
