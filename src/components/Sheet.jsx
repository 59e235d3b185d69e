import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirm } from '../context/ConfirmContext';
import { IconButton } from './Button';
import { FaultFinder } from './form/FaultFinder';
import { MovingView } from './MovingView';
import { Overlay } from './OverlayHost';
import { OfflineReason } from './PageBody';
import { SecondTapShield } from './SecondTapShield';
import { Words } from './Words';

const SHRINKS = { flexShrink: 1 };
const FRAME = { ...SHRINKS, justifyContent: 'flex-end' };
const BELOW_FIELD = 16;
const TypedContext = createContext();

/** A short form that rises from the bottom, and is open while it is mounted. */
function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const confirm = useConfirm();
  const typed = useRef(false);
  useEffect(() => Keyboard.dismiss(), []);

  function close() {
    if (typed.current) confirm(typed.current).then((agreed) => agreed && onClose());
    else onClose();
  }

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={close}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={{ justifyContent: 'flex-end', marginTop: top + 16, marginBottom: keyboard }}
        contentContainerStyle={FRAME}
      >
        <MovingView
          style={SHRINKS}
          from={{ translateY: 60 }}
          animate={{ translateY: 0 }}
          transition={{ type: 'timing', duration: 160 }}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="w-full max-w-[560px] shrink self-center rounded-t-[28px] bg-card"
            style={{ paddingBottom: keyboard ? 0 : bottom }}
          >
            <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-line" />
            <View className="flex-row items-center pl-[18px] pr-2">
              <Words role="heading" look="title" className="flex-1">
                {title}
              </Words>
              <IconButton label={t('common.close')} icon="close" tone="soft" onPress={close} />
            </View>
            <TypedContext value={typed}>{children}</TypedContext>
            <SecondTapShield />
          </View>
        </MovingView>
      </Modal>
    </Overlay>
  );
}

/** When the keyboard shortens a sheet or a field grows, iOS leaves what is typed out of sight. */
function revealField(scroller, room) {
  if (!KeyboardController.isVisible()) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scroller.getInnerViewRef(),
    (_left, top, _width, height) =>
      scroller.scrollTo({ y: Math.max(0, top + height + BELOW_FIELD - room) }),
  );
}

/**
 * What a sheet holds. `top` and `actions` stay in view. With something `typed`, closing asks first,
 * and `question` names what is asked. One that `needsServer` says so offline.
 */
export function SheetBody({
  top,
  actions,
  needsServer,
  typed = false,
  question = 'discardTyping',
  children,
}) {
  const scroller = useRef(null);
  const room = useRef(Infinity);
  const sheetTyped = useContext(TypedContext);
  useEffect(() => {
    sheetTyped.current = typed && question;
  }, [sheetTyped, typed, question]);

  return (
    <>
      {top && <View className="gap-2 px-[18px] pb-2">{top}</View>}
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) =>
          revealField(scroller.current, (room.current = nativeEvent.layout.height))
        }
        onContentSizeChange={() => revealField(scroller.current, room.current)}
        className="shrink grow-0"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <FaultFinder scroller={scroller} className="gap-4 px-[18px] pb-4 pt-1">
          {children}
        </FaultFinder>
      </ScrollView>
      {actions && (
        <View className="gap-2.5 border-t border-well px-[18px] pb-4 pt-3">
          {needsServer && <OfflineReason />}
          {actions}
        </View>
      )}
    </>
  );
}

/**
 * Makes a sheet around `Body`, whose state then lives inside the portal, where typing is not delayed.
 * `title` is the key of a text, or picks one from the props.
 */
export function sheetOf(title, Body) {
  return function TitledSheet(props) {
    const { t } = useTranslation();
    return (
      <Sheet title={t(typeof title === 'function' ? title(props) : title)} onClose={props.onClose}>
        <Body {...props} />
      </Sheet>
    );
  };
}
