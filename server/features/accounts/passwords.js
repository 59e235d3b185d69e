import { hash, verify } from '@node-rs/argon2';
import { foldText, invalid } from '@warkat/rules';

// Argon2id is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const SHORTEST_NAME = 4;
const UNMISTAKABLE_NAME = 8;
// The first that anyone would try in an Indonesian police office; the library's lists are English.
const FAMILIAR_WORDS =
  `warkat katasandi rahasia indonesia merdeka polisi kepolisian polri polda polres
  bhayangkara presisi bismillah bismillahirrahmanirrahim alhamdulillah assalamualaikum sayang`.split(
    /\s+/,
  );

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

const wordsOf = (text) => foldText(text).match(/\p{L}+|\p{N}+/gu) ?? [];

/** A short name counts only as whole words, or "admin" could never write "administrasi". */
function holdsName(password, name) {
  const [said, named] = [password, name].map(wordsOf);
  const { length } = named.join('');
  if (length >= UNMISTAKABLE_NAME) return said.join('').includes(named.join(''));
  return length >= SHORTEST_NAME && ` ${said.join(' ')} `.includes(` ${named.join(' ')} `);
}

export async function checkNewPassword(password, user) {
  const names = [user.username, user.full_name];
  if (names.some((name) => holdsName(password, name))) throw invalid({ password: 'own_name' });

  const strength = await (estimator ??= loadEstimator());
  const familiar = [...names.flatMap(wordsOf), ...FAMILIAR_WORDS];
  const score = (text) => strength.check(text, familiar).score;
  // Spaces do not make a common password rare.
  if (score(password) < 3 || score(password.replace(/\s/g, '')) < 2)
    throw invalid({ password: 'common_password' });
}
