import { useCallback } from 'react';
import { useAccount } from '../../context/ServicesContext';
import { useSaved } from '../Saved/useSaved';

const NAME = 'recent-categories';
const KEPT = 4;

/** The categories last archived under on this phone, newest first: `{ recent, remember, forget }`. */
export function useRecentCategories() {
  const { shelf } = useAccount();
  const read = useCallback(async () => (await shelf.read(NAME)) ?? [], [shelf]);
  const without = (list, category) => (list ?? []).filter(({ id }) => id !== category.id);
  return {
    recent: useSaved(read, true),
    remember: (category) =>
      shelf.change(NAME, (list) => [category, ...without(list, category)].slice(0, KEPT)),
    forget: (category) => shelf.change(NAME, (list) => without(list, category)),
  };
}
