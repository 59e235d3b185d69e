import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { invalid, MINUTE, SECOND } from '@warkat/rules';
import { LOCK_MINUTES } from '../../constants/phone';
import { quietly } from '../../utils/quietly';

const IDLE = LOCK_MINUTES * MINUTE;
const OFFLINE_TRIES = 5;
// As many as a modest phone does in a few seconds. The result is itself sealed by the keystore.
const [PASSES, ROUNDS] = [50, 100];

/** In short passes, since the library's own async form never lets a tap or a frame through. */
async function stretch(password, salt) {
  let key = password.normalize('NFKC');
  for (let pass = 0; pass < PASSES; pass += 1) {
    await new Promise((resolve) => setTimeout(resolve));
    key = pbkdf2(sha256, key, salt, { c: ROUNDS });
  }
  return bytesToHex(key);
}

/** Locks the app when it has lain idle, also across restarts. `password` comes with a sign-in. */
export async function openLock({
  section,
  client,
  device,
  password,
  isOnline,
  onChange,
  onGuessing,
}) {
  let activeAt = password ? Date.now() : ((await quietly(section.read('activeAt'))) ?? 0);
  let storedAt;
  // A clock that was turned back counts as idle time too.
  const hasLainIdle = () => Date.now() - activeAt > IDLE || Date.now() < activeAt - MINUTE;
  let locked = hasLainIdle();

  function check() {
    if (!locked && hasLainIdle()) onChange((locked = true));
    // So that no setting of the clock opens it again.
    if (locked) activeAt = 0;
    if (storedAt !== activeAt) quietly(section.write('activeAt', (storedAt = activeAt)));
  }

  function unlock() {
    activeAt = Date.now();
    onChange((locked = false));
    check();
  }

  let remembering;
  /** Keeps what is needed to recognize the password when the server cannot be asked. */
  function remember(known) {
    const salt = device.randomId();
    remembering = quietly(
      stretch(known, salt).then((hash) => section.write('password', { salt, hash, tries: 0 })),
    );
  }

  async function recognize(typed) {
    await remembering;
    const known = await section.read('password');
    if (!known) throw { code: 'unreachable' };
    const tries = known.tries + 1;
    await section.write('password', { ...known, tries });
    if (tries <= OFFLINE_TRIES && (await stretch(typed, known.salt)) === known.hash)
      return section.write('password', { ...known, tries: 0 });
    if (tries >= OFFLINE_TRIES) onGuessing();
    throw invalid({ password: 'wrong_password' });
  }

  if (password) remember(password);
  check();
  const timer = setInterval(check, 15 * SECOND);

  return {
    isLocked: () => locked,
    check,

    touch() {
      if (hasLainIdle()) check();
      else if (!locked) activeAt = Date.now();
    },

    async unlockWithPhone(prompt) {
      if (await device.owner.confirm(prompt)) unlock();
    },

    async unlockWithPassword(typed) {
      const askServer = () =>
        client.call({ method: 'POST', url: '/me/unlock', data: { password: typed } });
      if (isOnline())
        await askServer().then(
          () => remember(typed),
          (failure) => (failure.status < 500 ? Promise.reject(failure) : recognize(typed)),
        );
      else await recognize(typed);
      unlock();
    },

    async changePassword(data) {
      await client.call({ method: 'POST', url: '/me/password', data });
      remember(data.password);
    },

    stop: () => clearInterval(timer),
  };
}
