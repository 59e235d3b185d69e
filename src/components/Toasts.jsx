import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Remark } from './Notice';

const LIFTED = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.35)' };

// It lies below the header's buttons, and taps pass through it.
function Bubble({ tone, isVisible, text1, text2 }) {
  useAnnouncement(isVisible && text1);
  if (!isVisible) return null;
  return (
    <View
      className="pointer-events-none w-[92%] max-w-[692px] rounded-2xl border border-line bg-card"
      style={LIFTED}
    >
      <Remark tone={tone} title={text2} text={text1} />
    </View>
  );
}

const KINDS = {
  success: (toast) => <Bubble tone="accent" {...toast} />,
  info: (toast) => <Bubble tone="info" {...toast} />,
  error: (toast) => <Bubble tone="danger" {...toast} />,
};

export function Toasts() {
  return (
    <Toast
      config={KINDS}
      topOffset={useSafeAreaInsets().top + 68}
      visibilityTime={3000}
      swipeable={false}
    />
  );
}
