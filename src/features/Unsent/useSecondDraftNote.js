import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFeedback } from '../../utils/useFeedback';

/** Tells the user, wherever they are, when their work has become a second draft. */
export function useSecondDraftNote() {
  const { t } = useTranslation();
  const { note } = useFeedback();
  const made = useSelector((state) => state.unsent.secondDrafts);
  const told = useRef(0);
  useEffect(() => {
    if (made > told.current) note(t('unsent.secondDraft'));
    told.current = made;
  }, [made, note, t]);
}
