import { useMemo } from 'react';
import { useUser } from '../../context/ServicesContext';
import { useUnitsQuery } from '../../services/Directory/directoryApi';
import { useFreshOrSaved } from '../Saved/useSaved';

/** The active units but the user's own, and the query behind them: `{ units, query }`. */
export function useOtherUnits() {
  const { unit_id } = useUser();
  const query = useUnitsQuery(undefined, { refetchOnMountOrArgChange: 30 });
  const all = useFreshOrSaved(query, 'units')?.items;
  return { units: useMemo(() => all?.filter(({ id }) => id !== unit_id), [all, unit_id]), query };
}
