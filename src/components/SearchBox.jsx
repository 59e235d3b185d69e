import { LIMITS } from '@warkat/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useSettled } from '../utils/useSettled';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { MOST_FONT_SCALE } from './Words';

/**
 * `onSearch` hears the text when the user pauses, or undefined when there is none.
 * Each new `handed`, a `{ text }`, replaces what is typed.
 */
export function SearchBox({ label, onSearch, pause, onCard, handed, autoFocus }) {
  const { t } = useTranslation();
  const { colors, dark } = usePalette();
  const [text, setText] = useState('');
  const search = useSettled(text.trim(), pause);
  useEffect(() => onSearch(search || undefined), [onSearch, search]);
  useEffect(() => void (handed && setText(handed.text)), [handed]);

  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-full pl-4 ${onCard || dark ? 'bg-well' : 'bg-card'}`}
    >
      <Icon name="search-outline" tone="soft" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.soft}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.searchText}
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 rounded-full text-[15px] text-strong outline-none"
      />
      {text ? (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          tone="soft"
          onPress={() => setText('')}
        />
      ) : (
        <View />
      )}
    </View>
  );
}
