import { faultsOf } from '@warkat/rules';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useDates } from '../../utils/useDates';
import { useFeedback } from '../../utils/useFeedback';

/**
 * A Formik form, checked by the schema that the server uses, and by `check` if there is more.
 * `submit(intent)` hands the intent to `check` and `onSubmit`, for a form with several buttons.
 * A refusal lands on the fields that it names, or in `status`. What was typed always stays.
 */
export function useForm({
  schema,
  initialValues,
  initialErrors,
  toInput = (values) => values,
  check,
  onSubmit,
  quiet,
}) {
  const { today } = useDates();
  const { failed } = useFeedback();
  const [tried, setTried] = useState(Boolean(initialErrors));
  const attempt = useRef({});
  // The faults that stopped the last submit. Unlike `errors`, typing leaves them alone.
  const [refusal, setRefusal] = useState({});
  // The text inputs by name, for the keyboard's Next key.
  const [inputs] = useState(() => new Map());

  const form = useFormik({
    initialValues,
    initialErrors,
    validateOnBlur: false,
    validateOnChange: tried,
    validate: (values) =>
      (attempt.current.faults = {
        ...check?.(values, attempt.current.intent),
        ...(schema && faultsOf(schema, toInput(values), { today: today() })),
      }),
    async onSubmit(values, { setErrors, setStatus }) {
      attempt.current.valid = true;
      setStatus(undefined);
      try {
        await onSubmit(toInput(values), attempt.current.intent);
      } catch (failure) {
        const named = Object.keys(failure?.fields ?? {});
        if (named.length && named.every((name) => name in values)) {
          setErrors(failure.fields);
          Object.assign(attempt.current, { valid: false, faults: failure.fields });
        } else if (quiet) setStatus(failure);
        else failed(failure);
      }
    },
  });

  /** Resolves to false when a field needs attention. */
  async function submit(intent) {
    if (attempt.current.running) return true;
    attempt.current = { intent, running: true, valid: false, faults: {} };
    setTried(true);
    await form.submitForm().finally(() => (attempt.current.running = false));
    if (!attempt.current.valid) setRefusal(attempt.current.faults);
    return attempt.current.valid;
  }

  return { ...form, inputs, refusal, submit, unsaved: form.dirty && !form.isSubmitting };
}
