import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { isRefusal } from '../Http/failure';

/**
 * The server records who opens a confidential file, but cannot see one that opens from the phone.
 * So each such opening is noted here first, and reported when the server can be reached.
 */
export function reportOpenings({ section, client, device }) {
  const turn = inTurn();

  async function sendAll() {
    for (const { name } of await section.list()) {
      const { attachmentId, at } = await section.read(name);
      await client
        .call({
          method: 'POST',
          url: `/attachments/${attachmentId}/openings`,
          data: { seconds_ago: Math.max(0, Math.round((Date.now() - at) / 1000)) },
        })
        .catch((failure) => isRefusal(failure) || Promise.reject(failure));
      await section.remove(name);
    }
  }
  const send = () => quietly(turn(sendAll));

  return {
    send,
    async report(attachmentId) {
      await section.write(device.randomId(), { attachmentId, at: Date.now() });
      send();
    },
  };
}
