import { readFault } from '@warkat/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { asFailure } from '../services/Http/failure';

/** Failures in the user's words, and the toasts that tell how something went. */
export function useFeedback() {
  const { t } = useTranslation();
  return useMemo(() => {
    function faultText(fault) {
      const { code, limit } = readFault(fault);
      return t([`faults.${code}`, 'faults.malformed'], { limit });
    }

    function failureText(error) {
      const { code, message, fields = {}, details } = asFailure(error);
      const faults = Object.entries(fields).map(
        ([name, fault]) => `${t(`fields.${name}`, name)}: ${faultText(fault)}`,
      );
      if (faults.length) return faults.join('\n');
      const missing = details?.missing?.map((name) => t(`fields.${name}`)).join(', ');
      // A newer server may have a refusal that this app has no text for.
      return t(`errors.${code}`, {
        ...details,
        missing,
        context: details?.kind && 'named',
        defaultValue: message,
      });
    }

    return {
      faultText,
      failureText,
      done: (text) => Toast.show({ type: 'success', text1: text }),
      note: (text) => Toast.show({ type: 'info', text1: text, visibilityTime: 6000 }),
      warn: (text) => Toast.show({ type: 'error', text1: text }),
      failed: (error, subject) =>
        Toast.show({
          type: 'error',
          text1: failureText(error),
          text2: subject,
          visibilityTime: 6000,
        }),
    };
  }, [t]);
}
