import { View } from 'react-native';
import { TINTS } from './Icon';
import { Words } from './Words';

export function Tag({ label, tone = 'soft' }) {
  return (
    <View className={`max-w-full self-start rounded-xl px-2.5 py-1 ${TINTS[tone]}`}>
      <Words look="tag" tone={tone}>
        {label}
      </Words>
    </View>
  );
}
