import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { MOST_FONT_SCALE } from '../Words';
import { control, Field, useField, wellOf } from './Field';

/** For codes, numbers and names that the keyboard must not improve. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/**
 * With `lines` it takes paragraphs. `next` names the field that the keyboard's Next key moves to.
 * Other props go to the TextInput.
 */
export const TextField = control(function TextField({
  form,
  name,
  label,
  hint,
  optional,
  icon,
  lines,
  next,
  after,
  ...input
}) {
  const field = useField({ form, name, label });
  const { colors } = usePalette();
  const services = useServices();
  const [focused, setFocused] = useState(false);

  function type(text) {
    // The keyboard's taps never reach the app, yet they are not idleness.
    services.account?.lock.touch();
    field.setValue(text);
  }

  const nextKey = next && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.inputs.get(next).focus(),
  };

  return (
    <Field {...field} hint={hint} optional={optional}>
      <View
        className={`${wellOf(field.fault, focused)} ${icon ? 'pl-4' : ''} ${after ? 'pr-1' : ''}`}
      >
        {icon && <Icon name={icon} tone="soft" size={20} />}
        <TextInput
          ref={(element) => void form.inputs.set(name, element)}
          aria-label={field.label}
          aria-invalid={Boolean(field.fault)}
          value={String(field.value ?? '')}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.soft}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          multiline={Boolean(lines)}
          textAlignVertical={lines ? 'top' : 'center'}
          style={lines && { minHeight: lines * 22 + 24, maxHeight: 280 }}
          className={`min-h-11 min-w-0 flex-1 rounded-3xl py-3 text-[16px] text-strong outline-none ${icon ? 'px-2.5' : 'px-4'}`}
          {...nextKey}
          {...input}
        />
        {after}
      </View>
    </Field>
  );
});

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const eye = (
    <IconButton
      label={t(shown ? 'signIn.hide' : 'signIn.show')}
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      tone="soft"
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      {...VERBATIM}
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew && t('signIn.passwordHint')}
      label={isNew && t('signIn.newPassword')}
      after={eye}
      {...props}
    />
  );
}
