import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useForm } from '../../components/form/useForm';
import { SAVE_WAIT } from '../../constants/phone';
import { useAccount, useDevice } from '../../context/ServicesContext';
import { contentOf } from '../../services/Unsent/entry';
import { useFeedback } from '../../utils/useFeedback';
import { useCaptureGuard, useLetter } from '../Detail/useLetter';
import { useBindScan } from '../Scan/useBindScan';

export const useEntry = (id) =>
  useSelector((state) => state.unsent.entries.find((entry) => entry.id === id));

/** On a slow line this gives the outcome of work that must wait, and the courier carries on. */
function saveBriefly(desk, id, values) {
  let timer;
  return new Promise((resolve, reject) => {
    const onSafe = () => (timer = setTimeout(() => resolve({}), SAVE_WAIT));
    desk.save(id, values, onSafe).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/**
 * A form whose every keystroke is kept on the phone. It goes on with the unsent work `entryId`, or
 * changes `letter`, or starts a new letter; `values` are what it starts from in the last two cases.
 * `mayProceed(intent)` comes before a save, and `onSaved(outcome, intent)` after one that
 * the server has not refused. Only an intent that `needsAnswer` waits out a slow line.
 */
export function useWork({
  entryId,
  letter: opened,
  values,
  schema,
  check,
  mayProceed,
  needsAnswer,
  onSaved,
}) {
  const { t } = useTranslation();
  const device = useDevice();
  const { desk } = useAccount();
  const bindScan = useBindScan();
  const { failed, warn } = useFeedback();
  const [first] = useState(
    () =>
      desk.get(entryId) ??
      desk.entryFor(opened?.id ?? device.randomId(), { version: opened?.version, values }),
  );
  useEffect(() => desk.hold(first), [desk, first]);
  const entry = useEntry(first.id) ?? first;
  const { letter } = useLetter(
    entry.version === null || entry.receipt ? undefined : entry.letterId,
  );

  const form = useForm({
    schema,
    check,
    initialValues: contentOf(first).values,
    initialErrors: first.refusal?.fields,
    async onSubmit(filled, intent) {
      if (mayProceed && !(await mayProceed(intent))) return;
      await bindScan(first.id);
      const outcome = await (needsAnswer?.(intent)
        ? desk.save(first.id, filled)
        : saveBriefly(desk, first.id, filled));
      if (outcome.refusal) throw outcome.refusal;
      await onSaved(outcome, intent);
    },
  });
  useCaptureGuard(form.values);

  const kept = useRef(form.values);
  useEffect(() => {
    if (kept.current !== form.values)
      desk.type(first.id, (kept.current = form.values)).catch(failed);
  }, [desk, first, form.values, failed]);

  /** A faulty field may lie out of sight, so that is also said aloud. */
  async function save(intent) {
    if (!(await form.submit(intent))) warn(t('errors.invalid'));
  }

  return { form, entry, letter, save };
}
