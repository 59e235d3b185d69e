import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

// Leaves room for a toast.
const ABOVE_FIELD = 72;
const RevealContext = createContext();

/** The content of `scroller`, which it scrolls to the first faulty field when a form is refused. */
export function FaultFinder({ scroller, children, ...view }) {
  const content = useRef(null);
  const handled = useRef(null);
  const reveal = useCallback(
    (field, refusal) => {
      if (handled.current === refusal) return;
      handled.current = refusal;
      field.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - ABOVE_FIELD) }),
      );
    },
    [scroller],
  );
  return (
    <View ref={content} collapsable={false} {...view}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </View>
  );
}

/** The ref for a field's view. `refusal` is the form's last, if it named this field. */
export function useRevealedBy(refusal) {
  const field = useRef(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (refusal) reveal?.(field.current, refusal);
  }, [reveal, refusal]);
  return field;
}
