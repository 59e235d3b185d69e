// Who is signed in on this phone: tokens in the keystore, the profile in the account's vault.
import { inTurn } from '../../utils/inTurn';
import { quietly } from '../../utils/quietly';
import { openVault } from '../Saved/vault';

function holdIdentity(device, vault, storedTokens, storedProfile) {
  const section = vault.section('session');
  const turn = inTurn();
  let [tokens, profile] = [storedTokens, storedProfile];
  let forgotten = false;

  return {
    vault,
    accountId: tokens.accountId,
    address: profile.address,
    tokens: () => tokens,
    user: () => profile.user,
    /** When the server last confirmed the account. */
    reachedAt: () => profile.reachedAt,

    // Stored before they are used: a refresh token that was used and then lost would end the session.
    async setTokens({ access_token, refresh_token }) {
      const next = { accountId: tokens.accountId, access_token, refresh_token };
      await turn(() => forgotten || device.keystore.set('tokens', JSON.stringify(next)));
      tokens = next;
    },
    setUser: (user) =>
      section.write('profile', (profile = { ...profile, user, reachedAt: Date.now() })),
    forget() {
      forgotten = true;
      return turn(() => device.keystore.remove('tokens'));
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
  const tokens = JSON.parse(await device.keystore.get('tokens'));
  if (!tokens) return null;
  const vault = await openVault(device, tokens.accountId);
  const profile = await quietly(vault.section('session').read('profile'));
  return profile ? holdIdentity(device, vault, tokens, profile) : null;
}
