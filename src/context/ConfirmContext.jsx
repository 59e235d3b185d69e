import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from '../components/Button';
import { Words } from '../components/Words';

const ConfirmContext = createContext();
const DIALOG = { alignSelf: 'center', width: '88%', maxWidth: 420 };

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);

  const confirm = useCallback((asked) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ ...asked, resolve }));
  }, []);

  function answer(agreed) {
    question.resolve(agreed);
    setQuestion(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Sheets open in this host, and so can ask too. */}
      <Portal.Host>
        {children}
        {question && (
          <Portal>
            <Dialog visible onDismiss={() => answer(false)} style={DIALOG}>
              <View role="alertdialog" aria-label={question.title} className="gap-3 px-6 pb-6">
                <Words role="heading" look="title">
                  {question.title}
                </Words>
                <Words tone="soft" className="mb-2">
                  {question.message}
                </Words>
                <Button
                  label={question.action}
                  look={question.danger ? 'danger' : 'main'}
                  onPress={() => answer(true)}
                />
                <Button label={t('common.cancel')} look="quiet" onPress={() => answer(false)} />
              </View>
            </Dialog>
          </Portal>
        )}
      </Portal.Host>
    </ConfirmContext>
  );
}

/** `await confirm({ title, message, action, danger })` is true if the user agrees. */
export const useConfirm = () => useContext(ConfirmContext);
