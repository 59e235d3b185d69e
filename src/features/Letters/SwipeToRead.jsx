import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';

function Underside() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="my-1 ml-2 mr-1 w-24 items-center justify-center gap-1 rounded-3xl bg-green px-2"
    >
      <Icon name="mail-open-outline" tone="ink" />
      <Words look="label" tone="ink" className="text-center">
        {t('actions.read')}
      </Words>
    </View>
  );
}

/** `onDrag` hears whether a swipe is under way, so that its end is not taken for a tap. */
export function SwipeToRead({ onRead, onDrag, children }) {
  const row = useRef(null);

  function finish() {
    row.current.close();
    onRead();
  }

  return (
    <Swipeable
      ref={row}
      renderRightActions={() => <Underside />}
      overshootRight={false}
      touchAction="pan-y"
      onSwipeableOpenStartDrag={() => onDrag(true)}
      onSwipeableOpen={finish}
      onSwipeableClose={() => onDrag(false)}
    >
      {children}
    </Swipeable>
  );
}
