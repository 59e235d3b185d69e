// All that exists while one user is signed in, wired together.
import { DAY } from '@warkat/rules';
import { SAVED_DAYS } from '../../constants/phone';
import { downloadsChanged } from '../../features/Saved/downloadsSlice';
import { lockChanged, reachChanged, userChanged } from '../../features/Session/sessionSlice';
import { entriesChanged, secondDraftMade, uploadMoved } from '../../features/Unsent/unsentSlice';
import { quietly } from '../../utils/quietly';
import { same } from '../../utils/records';
import { api } from '../api';
import { createClient } from '../Http/client';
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
import { keepInTouch } from './contact';
import { keepFresh } from './freshness';
import { openLock } from './lock';

/** `identity` is the stored session (identity.js). Nothing is sent before `wake()`. */
export async function openAccount({ device, backend, store, identity, password, onEnd }) {
  const { vault, address } = identity;
  let stopped = false;
  // Work that ends after sign-out must not reach the next user's screen.
  const dispatch = (action) => stopped || store.dispatch(action);
  const expired = () => stopped || onEnd('no_session');

  const watcher = { answered: () => reach.answered(), silent: () => reach.silent() };
  const credentials = {
    current: identity.tokens,
    renewed: (session) => identity.setTokens(session).then(() => adoptUser(session.user)),
    expired,
  };
  const client = createClient({ address, adapter: backend.adapter, device, credentials, watcher });
  const isOnline = () => reach.isOnline();

  const shelf = openShelf(vault.section('saved'));
  const openings = reportOpenings({
    section: vault.section('openings'),
    client,
    device,
    onRefused: (id) => downloads.drop(({ attachment }) => attachment.id === id),
  });
  const downloads = await openDownloads({
    section: vault.section('downloads'),
    client,
    device,
    openings,
    onChange: (kept) => dispatch(downloadsChanged(kept)),
    // The letter may have changed during a long download.
    onKept: (letterId) => letters.refresh([letterId]).catch(contact.fellBehind),
  });
  const letters = openSavedLetters({ shelf, downloads, client });
  const isOutOfTouch = () => Date.now() - identity.reachedAt() > SAVED_DAYS * DAY;
  if (isOutOfTouch()) await letters.wipe();

  const tray = await openTray(vault.section('unsent'), (entries) =>
    dispatch(entriesChanged(entries)),
  );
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
    section: vault.section('session'),
    client,
    device,
    password,
    isOnline,
    onChange: (locked) => dispatch(lockChanged(locked)),
    onGuessing: expired,
  });

  async function startAfresh() {
    await letters.wipe();
    dispatch(api.util.resetApiState());
    freshness.restockSoon();
  }

  async function adoptUser(user) {
    const before = identity.user();
    if (stopped) return;
    if (user.role !== before.role || user.unit_id !== before.unit_id) {
      // An answer that is on its way may hold what this user no longer sees.
      client.cutCalls();
      await startAfresh();
      courier.resume();
    }
    await quietly(identity.setUser(user));
    if (!same(user, before)) dispatch(userChanged(user));
  }
  const refreshUser = () => client.call({ url: '/me', holds: 'role' }).then(adoptUser);

  const freshness = keepFresh({
    store,
    client,
    shelf,
    letters,
    readsLetters: () => identity.user().role !== 'admin' && Boolean(identity.user().unit_id),
    onFailure: () => contact.fellBehind(),
  });
  const contact = keepInTouch({
    live: {
      address,
      openSocket: backend.openSocket,
      token: () => identity.tokens().access_token,
      on: {
        letter: freshness.letterChanged,
        dropped: watcher.silent,
        refused: () => quietly(refreshUser()),
      },
    },
    isOnline,
    onWake() {
      lock.check();
      if (isOutOfTouch()) quietly(startAfresh());
      courier.resume();
    },
    fetchMissed: () =>
      refreshUser().then(() => Promise.all([freshness.catchUp(), openings.send()])),
  });
  const reach = watchReach({
    device,
    probe: () => client.call({ url: '/health', holds: 'status' }),
    onChange(online) {
      dispatch(reachChanged(online));
      if (!online) return contact.fellBehind();
      courier.skipWait();
      contact.wake();
    },
  });

  return {
    address,
    client,
    shelf,
    letters,
    downloads,
    lock,
    wake: contact.wake,
    listsChanged: freshness.listsChanged,
    change: withRetryKeys(client, device),
    desk: openDesk({ tray, courier, device, user: identity.user }),
    closeTray: tray.close,

    /** Stops all calls, timers and saving. Only the tray still takes what is typed. */
    stop() {
      stopped = true;
      [reach, contact, freshness, courier, lock, client].forEach((part) => part.stop());
      return vault.endSession();
    },
  };
}
