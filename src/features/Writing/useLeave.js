import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../utils/useFeedback';

/** Makes the function that leaves a saved form for its letter, or for the list if there is none to show. */
export function useLeave(opened) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { note } = useFeedback();

  return (letter, params) => {
    if (!letter) note(t('unsent.savedHere'));
    if (!navigation.isFocused()) return;
    if (letter?.receipt) navigation.popToTop();
    else if (!letter || letter.id === opened?.id) navigation.goBack();
    else navigation.replace('Letter', { id: letter.id, ...params });
  };
}
