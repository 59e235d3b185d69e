// Each of these wraps a handler, admits only its kind of caller, and adds `user` to the call.
import { Refusal } from '@warkat/rules';

export const namingOf = ({ store, today }, user) =>
  store.namings
    .all(({ user_id, ended }) => user_id === user.id && !ended)
    .find(({ from_date, to_date }) => from_date <= today && today <= to_date);

const admitting = (faultOf) => (handle) => (call) => {
  const { store, headers, now } = call;
  const token = store.accessTokens.get(headers.get('authorization')?.replace(/^bearer /i, ''));
  const session = token?.expires_at > now && store.sessions.get(token.session_id);
  if (!session) throw new Refusal('no_session');
  const user = store.users.get(session.user_id);
  const fault = faultOf(user);
  if (fault) throw new Refusal(fault);
  return handle({ ...call, session, user: { ...user, acting: Boolean(namingOf(call, user)) } });
};

const unless = (role) => (user) => user.role !== role && 'not_allowed';
const unlessMember = (user) => (user.role === 'admin' ? 'no_access' : !user.unit_id && 'no_unit');

export const signedIn = admitting(() => null);
export const admin = admitting(unless('admin'));
export const member = admitting(unlessMember);
export const head = admitting((user) => unlessMember(user) || unless('head')(user));
