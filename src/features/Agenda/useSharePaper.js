import { useAccount, useDevice } from '../../context/ServicesContext';
import { fetchPaper } from '../../services/Letters/papers';

/** Makes a function that fetches a spreadsheet and offers it to the phone's other apps. */
export function useSharePaper() {
  const { client } = useAccount();
  const device = useDevice();
  return async (paper) =>
    device.share({ name: paper.name, mime: paper.mime, bytes: await fetchPaper(client, paper) });
}
