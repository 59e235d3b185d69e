import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The id in the last letter link that opened the app, as state that its reader clears. */
export function useLinkedLetter() {
  const [id, setId] = useState(null);
  useEffect(() => {
    const hear = (url) => setId(/\/letters\/([\w-]+)/.exec(url)?.[1].toLowerCase() ?? null);
    Linking.getInitialURL().then(hear);
    const subscription = Linking.addEventListener('url', ({ url }) => hear(url));
    return () => subscription.remove();
  }, []);
  return [id, setId];
}
