import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MILLISECONDS = 350;

/** Briefly covers buttons that appear under the thumb, so that a double tap does not press them. */
export function SecondTapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} className="absolute bottom-0 left-0 right-0 top-0" />;
}
