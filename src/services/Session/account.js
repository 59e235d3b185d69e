// All that exists while one user is signed in, wired together.
import { DAY, HOUR, SAVED_DAYS } from '../../constants/phone';
import { downloadsChanged } from '../../features/Saved/downloadsSlice';
import { lockChanged, reachChanged, userChanged } from '../../features/Session/sessionSlice';
import { entriesChanged, secondDraftMade, uploadMoved } from '../../features/Unsent/unsentSlice';
import { quietly } from '../../utils/quietly';
import { api } from '../api';
import { createClient } from '../Http/client';
import { listenLive } from '../Http/live';
import { watchReach } from '../Http/reach';
import { withRetryKeys } from '../Http/retryKeys';
import { attachmentArrived, letterArrived } from '../Letters/lettersApi';
import { openDownloads } from '../Saved/downloads';
import { reportOpenings } from '../Saved/openings';
import { openSavedLetters } from '../Saved/savedLetters';
import { openShelf } from '../Saved/shelf';
import { startCourier } from '../Unsent/courier';
import { openDesk } from '../Unsent/desk';
import { openTray } from '../Unsent/tray';
import { keepFresh } from './freshness';
import { openLock } from './lock';

/** `identity` is the stored session (identity.js). Nothing is sent before `wake()`. */
export async function openAccount({ device, backend, store, identity, password, onEnd }) {
  const { vault, address } = identity;
  let closed = false;
  let live;
  // An answer that arrives after sign-out must not reach the next user's screen.
  const dispatch = (action) => closed || store.dispatch(action);

  const watcher = { answered: () => reach.answered(), silent: () => reach.silent() };
  const credentials = {
    current: identity.tokens,
    renewed: (session) => identity.setTokens(session).then(() => adoptUser(session.user)),
    expired: () => closed || onEnd('no_session'),
  };
  const client = createClient({ address, adapter: backend.adapter, device, credentials, watcher });
  const isOnline = () => reach.isOnline();

  const shelf = openShelf(vault('saved'));
  const openings = reportOpenings({ section: vault('openings'), client, device });
  const downloads = await openDownloads({
    section: vault('downloads'),
    client,
    device,
    openings,
    onChange: (kept) => dispatch(downloadsChanged(kept)),
  });
  const letters = openSavedLetters({ shelf, downloads, client });
  const readsLetters = () => identity.user().role !== 'admin' && Boolean(identity.user().unit_id);
  const freshness = keepFresh({ dispatch, client, shelf, letters, readsLetters });

  const tray = await openTray(vault('unsent'), (entries) => dispatch(entriesChanged(entries)));
  const courier = startCourier({
    tray,
    client,
    device,
    isOnline,
    on: {
      letter: (letter) => dispatch(letterArrived(letter)),
      uploaded: (letterId, attachment) => dispatch(attachmentArrived(letterId, attachment)),
      secondDraft: () => dispatch(secondDraftMade()),
      progress: (id, fraction) => dispatch(uploadMoved({ id, fraction })),
    },
  });
  const lock = await openLock({
    section: vault('session'),
    client,
    device,
    password,
    isOnline,
    onChange: (locked) => dispatch(lockChanged(locked)),
    onGuessing: () => onEnd('no_session'),
  });

  function wipeSaved() {
    freshness.forgetStock();
    return Promise.all([shelf.wipe(), downloads.wipe()]);
  }

  async function startAfresh() {
    await wipeSaved();
    dispatch(api.util.resetApiState());
  }

  async function adoptUser(user) {
    const before = identity.user();
    if (closed) return;
    if (user.role !== before.role || user.unit_id !== before.unit_id) await startAfresh();
    await quietly(identity.setUser(user));
    if (JSON.stringify(user) !== JSON.stringify(before)) dispatch(userChanged(user));
  }
  const refreshUser = () => quietly(client.call({ url: '/me' }).then(adoptUser));

  const wipeIfOutOfTouch = () =>
    Date.now() - identity.reachedAt() > SAVED_DAYS * DAY && startAfresh();
  await wipeIfOutOfTouch();
  // An acting head's days, and the Today card's, turn with no signal.
  const hourly = setInterval(wake, HOUR);

  const catchUp = () =>
    Promise.all([refreshUser(), freshness.catchUp(), courier.resume(), openings.send()]);

  function wake() {
    lock.check();
    wipeIfOutOfTouch();
    live?.hurry();
    live ??= listenLive({
      address,
      openSocket: backend.openSocket,
      token: () => identity.tokens().access_token,
      on: {
        letter: freshness.letterChanged,
        account: () => refreshUser().then(freshness.accountChanged),
        gap: catchUp,
        dropped: watcher.silent,
        refused: refreshUser,
      },
    });
    return catchUp();
  }

  const reach = watchReach({
    device,
    probe: () => client.call({ url: '/health' }),
    onChange(online) {
      dispatch(reachChanged(online));
      if (online) wake();
    },
  });

  return {
    address,
    client,
    shelf,
    letters,
    downloads,
    lock,
    wake,
    wipeSaved,
    change: withRetryKeys(client, device),
    desk: openDesk({ tray, courier, device, user: identity.user }),

    /** Stops all work, and leaves what is stored as it is. */
    async close() {
      closed = true;
      clearInterval(hourly);
      [reach, live, freshness, courier].forEach((part) => part?.stop());
      await Promise.all([shelf, downloads, tray, lock].map((part) => part.close()));
    },
  };
}
