import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { CHIP_SHAPE } from '../Chip';
import { Icon } from '../Icon';
import { Words } from '../Words';

const GUTTER = 14;

function FilterChip({ label, chosen, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={`${CHIP_SHAPE} ${chosen ? 'bg-strong' : 'bg-card'}`}
    >
      <Words look="label" tone={chosen ? 'card' : 'strong'}>
        {label}
      </Words>
    </Pressable>
  );
}

/** The filters above a list. `options` are `{ value, label }`. An arrow shows that more follow. */
export function FilterChips({ label, options, value, onChange }) {
  const measures = useRef({ offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measure(change) {
    const { content, room, offset } = Object.assign(measures.current, change);
    setHasMore(content - GUTTER > room + offset);
  }

  return (
    <View className="-mx-3.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(content) => measure({ content })}
        onLayout={({ nativeEvent }) => measure({ room: nativeEvent.layout.width })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.x })}
        scrollEventThrottle={16}
      >
        <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-3.5">
          {options.map((option) => (
            <FilterChip
              key={option.label}
              label={option.label}
              chosen={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
      {hasMore && (
        <View className="pointer-events-none absolute bottom-0 right-0 top-0 justify-center bg-page px-0.5">
          <Icon name="chevron-forward" tone="soft" size={16} />
        </View>
      )}
    </View>
  );
}
