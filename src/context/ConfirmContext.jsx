import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { Button } from '../components/Button';
import { Overlay, OverlayHost } from '../components/OverlayHost';
import { Words } from '../components/Words';

const ConfirmContext = createContext();
// Agreeing to any other question takes something away, so its button is red.
const CONSTRUCTIVE = ['approve', 'archive', 'import', 'raise'];

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const window = useWindowDimensions();
  // On iOS, Paper would give a maxWidth to the dialog's content and not to its card.
  const width = Math.min(window.width * 0.88, 420);

  const confirm = useCallback((name, values) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ name, values, resolve }));
  }, []);

  const text = (part) => t(`questions.${question.name}.${part}`, question.values);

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
              {/* With large text, the buttons would lie below the screen. */}
              <ScrollView style={{ maxHeight: window.height * 0.75 }}>
                <View role="alertdialog" aria-label={text('title')} className="gap-3 px-6 pb-6">
                  <Words role="heading" look="title">
                    {text('title')}
                  </Words>
                  <Words tone="soft" className="mb-2">
                    {text('message')}
                  </Words>
                  <Button
                    label={text('action')}
                    look={CONSTRUCTIVE.includes(question.name) ? 'main' : 'danger'}
                    onPress={() => answer(true)}
                  />
                  <Button label={t('common.cancel')} look="quiet" onPress={() => answer(false)} />
                </View>
              </ScrollView>
            </Dialog>
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

/** `await confirm(name, values)` asks one of the texts' `questions`, and is true if the user agrees. */
export const useConfirm = () => useContext(ConfirmContext);
