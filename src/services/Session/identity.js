// Who is signed in on this phone: tokens in the keystore, the profile in the account's vault.
import { quietly } from '../../utils/quietly';
import { openVault } from '../Saved/vault';

function holdIdentity(device, vault, storedTokens, storedProfile) {
  const section = vault('session');
  let [tokens, profile] = [storedTokens, storedProfile];
  let forgotten = false;

  return {
    vault,
    accountId: tokens.accountId,
    address: profile.address,
    tokens: () => (forgotten ? {} : tokens),
    user: () => profile.user,
    /** When the server last confirmed the account. */
    reachedAt: () => profile.reachedAt,

    // Stored before they are used: a refresh token that was used and then lost would end the session.
    async setTokens({ access_token, refresh_token }) {
      const next = { accountId: tokens.accountId, access_token, refresh_token };
      if (!forgotten) await device.keystore.set('tokens', JSON.stringify(next));
      tokens = next;
    },
    setUser: (user) =>
      section.write('profile', (profile = { ...profile, user, reachedAt: Date.now() })),
    async forget() {
      forgotten = true;
      await device.keystore.remove('tokens');
      await section.wipe();
    },
  };
}

/** `session` is the server's answer to a sign-in. An account is one user on one server. */
export async function storeIdentity(device, address, session) {
  const accountId = (await device.cipher.digest(`${address} ${session.user.id}`)).slice(0, 24);
  const identity = holdIdentity(
    device,
    await openVault(device, accountId),
    { accountId },
    { address },
  );
  await identity.setUser(session.user);
  await identity.setTokens(session);
  return identity;
}

/** On iOS the keystore outlives a reinstall; tokens with no profile beside them are no session. */
export async function findIdentity(device) {
  const tokens = JSON.parse((await quietly(device.keystore.get('tokens'))) ?? null);
  if (!tokens) return null;
  const vault = await openVault(device, tokens.accountId);
  const profile = await quietly(vault('session').read('profile'));
  return profile ? holdIdentity(device, vault, tokens, profile) : null;
}
