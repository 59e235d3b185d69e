import { hash, verify } from '@node-rs/argon2';
import { foldText, invalid } from '@warkat/rules';

// Argon2id is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const SHORTEST_NAME = 4;

// Keyboards differ in how they spell an accented letter.
export const hashPassword = (password) => hash(password.normalize('NFKC'), COST);

/** Takes as long for an account that has no password, or does not exist. */
export async function passwordMatches(password, storedHash) {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

// The word lists are large, and wanted only when someone picks a password.
async function loadEstimator() {
  const [{ ZxcvbnFactory }, { adjacencyGraphs, dictionary }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new ZxcvbnFactory({ graphs: adjacencyGraphs, dictionary, l33tMaxSubstitutions: 4 });
}
let estimator;

const squashed = (text) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

export async function checkNewPassword(password, user) {
  const names = [user.username, user.full_name]
    .map(squashed)
    .filter((name) => name.length >= SHORTEST_NAME);
  if (names.some((name) => squashed(password).includes(name)))
    throw invalid({ password: 'own_name' });

  const { score } = (await (estimator ??= loadEstimator())).check(password, [
    'warkat',
    ...user.full_name.split(' '),
  ]);
  if (score < 3) throw invalid({ password: 'common_password' });
}
