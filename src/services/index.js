import { preferencesChanged } from '../features/Session/preferencesSlice';
import { sessionEnded, sessionOpened } from '../features/Session/sessionSlice';
import { makeStore } from '../store/store';
import { inTurn } from '../utils/inTurn';
import { quietly } from '../utils/quietly';
import { api } from './api';
import { readAddress } from './Http/address';
import { createClient } from './Http/client';
import { openAccount } from './Session/account';
import { findIdentity, storeIdentity } from './Session/identity';

/**
 * The app without its screens: the store, and the way in and out of an account.
 * `backend` is `{ address, allowHttp, adapter, openSocket }`, all optional.
 */
export function createServices({ device, backend }) {
  const services = {
    device,
    backend,
    account: null,
    start,
    enter,
    signOut,
    prefer,
    chooseLanguage,
    serverAddress,
  };
  const store = (services.store = makeStore(services));
  const turn = inTurn();
  let identity;
  // A language chosen on Sign-in replaces the account's.
  let visitorsLanguage;

  const preferences = () => store.getState().preferences;

  function serverAddress() {
    return readAddress(preferences().address ?? backend.address ?? '', backend);
  }

  function prefer(changes) {
    store.dispatch(preferencesChanged(changes));
    return quietly(device.storage.setItem('v1.preferences', JSON.stringify(preferences())));
  }

  function chooseLanguage(language) {
    prefer({ language });
    visitorsLanguage = services.account ? undefined : language;
    if (services.account)
      quietly(services.account.client.call({ method: 'PATCH', url: '/me', data: { language } }));
  }

  async function open(password) {
    const account = await openAccount({ device, backend, store, identity, password, onEnd: leave });
    services.account = account;
    return () => {
      store.dispatch(sessionOpened({ user: identity.user(), locked: account.lock.isLocked() }));
      account.wake();
    };
  }

  async function start() {
    store.dispatch(preferencesChanged(JSON.parse(await device.storage.getItem('v1.preferences'))));
    const photo = await quietly(device.recoverPhoto());
    await quietly(device.clearLent());
    identity = await findIdentity(device);
    if (!identity) return void store.dispatch(sessionEnded());
    const show = await open();
    await quietly(services.account.desk.placeRecoveredPhoto(photo));
    show();
  }

  /** Signs in or activates. */
  async function enter(url, fields) {
    const address = serverAddress();
    const visitor = createClient({ address, adapter: backend.adapter, device });
    const session = await visitor.call({
      method: 'POST',
      url,
      data: { ...fields, device_name: device.name },
    });
    await turn(async () => {
      identity = await storeIdentity(device, address, session);
      const { lastAccount, sharedPhone } = preferences();
      prefer({
        language: visitorsLanguage ?? session.user.language,
        lastAccount: identity.accountId,
        sharedPhone: sharedPhone || (lastAccount !== null && lastAccount !== identity.accountId),
      });
      const show = await open(fields.password);
      if (visitorsLanguage) chooseLanguage(visitorsLanguage);
      show();
    });
  }

  /** Ends the session on this phone. What was saved is wiped; unsent work stays sealed. */
  function leave(reason) {
    const { account } = services;
    return turn(async () => {
      if (!account || services.account !== account) return;
      await account.close();
      await quietly(account.wipeSaved());
      await Promise.all([identity.forget(), device.clearLent()].map(quietly));
      store.dispatch(sessionEnded(reason));
      services.account = null;
      store.dispatch(api.util.resetApiState());
    });
  }

  async function signOut() {
    const told = quietly(services.account.client.call({ method: 'POST', url: '/auth/sign-out' }));
    // A weak line must not hold the user here: the tokens leave the phone either way.
    await Promise.race([told, new Promise((resolve) => setTimeout(resolve, 2000))]);
    await leave();
  }

  return services;
}
