// Passwords are kept as typed, and guesses are not counted: no real account lives here.
import {
  activateSchema,
  DAY,
  invalid,
  later,
  LIMITS,
  MINUTE,
  parse,
  passwordChangeSchema,
  profileSchema,
  refreshSchema,
  Refusal,
  signInSchema,
  unlockSchema,
} from '@warkat/rules';
import { namingOf, signedIn } from './access.js';
import { pick, sortedBy, wholeList } from './answers.js';

export function describeUser(store, user) {
  const { name = null, code = null } = store.units.get(user.unit_id) ?? {};
  return {
    ...pick(
      user,
      'id auth_subject username full_name email rank post role active language unit_id',
    ),
    unit_name: name,
    unit_code: code,
  };
}

const ZONES = { 420: 'Asia/Jakarta', 480: 'Asia/Makassar', 540: 'Asia/Jayapura' };

function profile(call, id) {
  const { store, utcOffset } = call;
  return {
    ...describeUser(store, store.users.get(id)),
    acting: Boolean(namingOf(call, { id })),
    time_zone: ZONES[utcOffset] ?? null,
    utc_offset: utcOffset,
  };
}

export function endSessions(store, user, wanted) {
  for (const session of store.sessions.all(wanted)) {
    if (session.user_id === user.id) store.sessions.delete(session.id);
  }
  return {};
}

function issueTokens(call, session) {
  const { store, now } = call;
  const session_id = session.id;
  return {
    access_token: store.accessTokens.add({ session_id, expires_at: later(now, 15 * MINUTE) }).id,
    refresh_token: store.refreshTokens.add({ session_id, follows: session.lastUsed }).id,
    user: profile(call, session.user_id),
  };
}

function openSession(call, user, device_name) {
  const { store, now } = call;
  if (!user.active) throw new Refusal('account_disabled');
  const expires_at = later(now, LIMITS.sessionDays * DAY);
  return issueTokens(
    call,
    store.sessions.add({
      user_id: user.id,
      device_name,
      created_at: now,
      refreshed_at: now,
      expires_at,
    }),
  );
}

const userNamed = (store, username) =>
  store.users.all().find((user) => user.username.toLowerCase() === username.toLowerCase());
const bare = (code) => code.toUpperCase().replace(/\W/g, '');

function activate(call) {
  const { username, code, password, device_name } = parse(activateSchema, call.body);
  const user = userNamed(call.store, username);
  const invited = user?.activation_expires_at > call.now && bare(user.code) === bare(code);
  if (!invited) throw new Refusal('wrong_activation');
  const tokens = openSession(call, user, device_name);
  Object.assign(user, { password, activation_expires_at: null });
  return tokens;
}

function signIn(call) {
  const { username, password, device_name } = parse(signInSchema, call.body);
  const user = userNamed(call.store, username);
  if (user?.password !== password) throw new Refusal('wrong_credentials');
  return openSession(call, user, device_name);
}

/** A refresh token holds until the one that follows it has been used. */
function refresh(call) {
  const { store, now } = call;
  const token = store.refreshTokens.get(parse(refreshSchema, call.body).refresh_token);
  const session = store.sessions.get(token?.session_id);
  if (session?.expires_at > now && [token.id, token.follows].includes(session.lastUsed)) {
    return issueTokens(call, Object.assign(session, { lastUsed: token.id, refreshed_at: now }));
  }
  store.sessions.delete(session?.id);
  throw new Refusal('no_session');
}

export const accountCalls = {
  'POST /auth/activate': activate,
  'POST /auth/sign-in': signIn,
  'POST /auth/refresh': refresh,
  'POST /auth/sign-out': signedIn(({ store, user, session }) =>
    endSessions(store, user, (each) => each === session),
  ),

  'GET /me': signedIn((call) => profile(call, call.user.id)),
  'PATCH /me': signedIn((call) => {
    Object.assign(call.store.users.get(call.user.id), parse(profileSchema, call.body));
    return profile(call, call.user.id);
  }),
  'POST /me/unlock': signedIn(({ user, body }) => {
    if (parse(unlockSchema, body).password !== user.password)
      throw invalid({ password: 'wrong_password' });
    return {};
  }),
  'POST /me/password': signedIn(({ store, user, session, body }) => {
    const { current_password, password } = parse(passwordChangeSchema, body);
    if (current_password !== user.password) throw invalid({ current_password: 'wrong_password' });
    store.users.get(user.id).password = password;
    return endSessions(store, user, (each) => each !== session);
  }),

  'GET /me/sessions': signedIn(({ store, user, session, now }) => {
    const devices = store.sessions
      .all(({ user_id, expires_at }) => user_id === user.id && expires_at > now)
      .map((each) => ({
        ...pick(each, 'id device_name created_at refreshed_at'),
        current: each === session,
      }));
    return wholeList(sortedBy(devices, (each) => (each.current ? -Infinity : -each.refreshed_at)));
  }),
  'DELETE /me/sessions/:id': signedIn(({ store, user, params }) =>
    endSessions(store, user, ({ id }) => id === params.id),
  ),
};
