import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { Remark } from '../../components/Notice';
import { useIsShort } from '../../components/useRoom';
import { Words } from '../../components/Words';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useFeedback } from '../../utils/useFeedback';

// What stays in view under the field in use.
const FIELD_AND_BUTTON = 180;
// The refusals from which a new activation code is the way out.
const CODE_HELPS = ['wrong_credentials', 'wrong_activation'];

/** The page before or between sessions: a light card on ink, under the logo. */
export function InkPage({ title, failure, top, foot, children }) {
  const { t } = useTranslation();
  const { failureText } = useFeedback();
  const insets = useSafeAreaInsets();
  const short = useIsShort();
  const side = short ? 52 : 84;
  useAnnouncement(failure && failureText(failure));
  const scroller = useRef(null);
  const failed = Boolean(failure);
  // The keyboard may have pushed the head of the card, where the failure is told, out of sight.
  useEffect(() => {
    if (failed) scroller.current.scrollTo({ y: 0 });
  }, [failed]);

  return (
    <View
      className="flex-1 bg-ink"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={FIELD_AND_BUTTON}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="min-h-16 flex-row justify-end p-4 pb-0">{top}</View>
        <View
          className={`w-full max-w-md grow justify-center self-center px-5 ${short ? 'gap-4' : 'gap-7 pb-6'}`}
        >
          <View className="items-center gap-1">
            <Image
              source={logo}
              accessibilityLabel=""
              style={{ width: side, height: side, marginBottom: 10 }}
            />
            <Words look="display" tone="on-ink">
              {t('app.name')}
            </Words>
            <Words tone="on-ink-soft" className="text-center">
              {t('app.tagline')}
            </Words>
          </View>
          <View className="gap-3.5 rounded-[28px] bg-page p-[18px]">
            <Words role="heading" look="headline" className="text-center">
              {title}
            </Words>
            {failure && (
              <Remark tone="danger" text={failureText(failure)}>
                {CODE_HELPS.includes(failure.code) && (
                  <Words look="small" tone="danger">
                    {t(`signIn.after.${failure.code}`)}
                  </Words>
                )}
              </Remark>
            )}
            {children}
          </View>
        </View>
        <View className="min-h-14 items-center px-5">{foot}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}
