import { useEffect, useState } from 'react';
import { useAccount } from '../../context/ServicesContext';
import { asFailure } from '../../services/Http/failure';
import { fetchPaper } from '../../services/Letters/papers';

/** Loads what the viewer was opened on: an `attachment`, a `paper`, or a file that is still `unsent`. */
export function useShownFile({ attachment, paper, unsent, letter }) {
  const { client, downloads, desk } = useAccount();
  const [state, setState] = useState({ fraction: 0 });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const leaving = new AbortController();
    const show = (next) =>
      leaving.signal.aborted || setState((shown) => (shown.bytes ? shown : next));
    const transfer = { cancel: leaving.signal, onProgress: (fraction) => show({ fraction }) };

    function load() {
      if (attachment) return downloads.read(attachment, letter, transfer);
      return paper ? fetchPaper(client, paper, transfer) : desk.readBlob(unsent.blob);
    }
    show({ fraction: 0 });
    load().then(
      (bytes) => show({ bytes }),
      (error) => show({ failure: asFailure(error) }),
    );
    return () => leaving.abort();
  }, [attachment, paper, unsent, letter, client, downloads, desk, attempt]);

  const { file_name, name = file_name, mime } = attachment ?? paper ?? unsent;
  return { ...state, name, mime, retry: () => setAttempt(attempt + 1) };
}
