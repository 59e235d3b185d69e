import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { isRefusal } from '../Http/failure';

/**
 * The server records who opens a confidential file, but cannot see one that opens from the phone.
 * So each opening is noted here first, and reported when the server can be reached. That goes for
 * every file, since only the server knows whether it has become confidential, or been withdrawn.
 */
export function reportOpenings({ section, client, device, onRefused }) {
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
        .catch((failure) => {
          if (!isRefusal(failure)) throw failure;
          return failure.code === 'no_access' && onRefused(attachmentId);
        });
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
