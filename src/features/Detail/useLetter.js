import { useIsFocused } from '@react-navigation/native';
import { isConfidential } from '@warkat/rules';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useAccount, useDevice, useOnline } from '../../context/ServicesContext';
import { useChangeLetterMutation, useLetterQuery } from '../../services/Letters/lettersApi';
import { useSaved } from '../Saved/useSaved';

/** A letter from the server or, until that answers, from the phone. A refusal hides both. */
export function useLetter(id) {
  const { letters } = useAccount();
  const query = useLetterQuery(id, { skip: !id });
  const readSaved = useCallback(() => letters.readLetter(id), [letters, id]);
  const saved = useSaved(readSaved, Boolean(id) && !query.currentData);
  // A bare list row is worth showing only once it is clear that no more is coming.
  const fallback = saved?.partial && !query.isError ? undefined : saved;
  return {
    query,
    letter: query.error?.status === 403 ? undefined : (query.currentData ?? fallback),
  };
}

/**
 * Marks a letter read, once, when it really is before the user's eyes.
 * Says whether that is in hand, in which case a button for it would only flash by.
 */
export function useMarkRead(letter, wanted) {
  const [changeLetter, { isUninitialized, isLoading }] = useChangeLetterMutation();
  const locked = useSelector((state) => state.session.locked);
  const inView = useIsFocused() && !locked;
  const due = useOnline() && wanted && inView && Boolean(letter) && !letter.partial;
  const marked = useRef(false);

  useEffect(() => {
    if (!due || marked.current || !letter.unread) return;
    marked.current = true;
    changeLetter({ id: letter.id, path: '/read' });
  }, [due, letter, changeLetter]);
  return due && (isUninitialized || isLoading);
}

/** Blocks screenshots for as long as a confidential letter is shown. */
export function useCaptureGuard(letter) {
  const device = useDevice();
  const guarded = Boolean(letter) && isConfidential(letter);
  useEffect(() => (guarded ? device.blockCapture() : undefined), [device, guarded]);
}
