import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../../context/ServicesContext';

/** What `read` finds on the phone, for as long as it is `wanted`. `read` must be a stable function. */
export function useSaved(read, wanted) {
  const [found, setFound] = useState({});
  useEffect(() => {
    if (!wanted) return undefined;
    let current = true;
    read().then((value) => current && setFound({ read, value }));
    return () => {
      current = false;
    };
  }, [read, wanted]);
  return wanted && found.read === read ? found.value : undefined;
}

/** A query's answer or, until there is one, the copy that the phone saved under `name`. */
export function useFreshOrSaved({ data }, name) {
  const { shelf } = useAccount();
  const saved = useSaved(
    useCallback(() => shelf.read(name), [shelf, name]),
    !data,
  );
  return data ?? saved;
}
