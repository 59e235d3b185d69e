import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Words } from '../Words';
import { Field, wellOf } from './Field';

/** A field that shows its value as `text`, and opens something to choose it in. */
export function PickerField({ field, icon, text, prompt, optional, hint, onOpen, children }) {
  const { t } = useTranslation();

  function open() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Field {...field} hint={hint}>
      <View className={`${wellOf(field.fault)} pr-1`}>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${text || prompt}`}
          onPress={open}
          className="min-h-12 flex-1 flex-row items-center gap-2.5 px-4 py-2 active:opacity-60"
        >
          <Icon name={icon} tone="soft" size={20} />
          <Words tone={text ? 'strong' : 'soft'} numberOfLines={6} className="flex-1">
            {text || prompt}
          </Words>
        </Pressable>
        {optional && Boolean(text) && (
          <IconButton
            label={t('common.remove', { name: field.label })}
            icon="close-circle"
            tone="soft"
            onPress={() => void field.setValue(null)}
          />
        )}
      </View>
      {children}
    </Field>
  );
}
