import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Button } from '../components/Button';
import { Overlay, OverlayHost } from '../components/OverlayHost';
import { Words } from '../components/Words';

const ConfirmContext = createContext();

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  // On iOS, Paper would give a maxWidth to the dialog's content and not to its card.
  const width = Math.min(useWindowDimensions().width * 0.88, 420);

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
      <OverlayHost>
        {children}
        {question && (
          <Overlay>
            <Dialog visible onDismiss={() => answer(false)} style={{ alignSelf: 'center', width }}>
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
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

/** `await confirm({ title, message, action, danger })` is true if the user agrees. */
export const useConfirm = () => useContext(ConfirmContext);
