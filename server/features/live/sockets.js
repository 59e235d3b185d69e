import { Server } from 'socket.io';
import { empty, sql } from '../../database/sql.js';
import { holderOf } from '../accounts/sessions.js';
import { ownCopy } from '../letters/visibility.js';
import { listen } from './listener.js';

const AUDIENCES = {
  letter: ({ id, units, wasOpen, users, usersUnit = null, listedIn }) => sql`
    me.unit_id = any(${units}) and me.role <> 'admin'
    and (${wasOpen} or me.role = 'head' or (me.id = any(${users}) and me.unit_id = ${usersUnit})
      or exists (${ownCopy(id)}))
    ${listedIn ? sql`and exists (${ownCopy(listedIn)})` : empty}`,
  account: ({ users, units }) =>
    sql`(me.id = any(${users}) or (me.role = 'head' and me.unit_id = any(${units})))`,
};

/**
 * Tells open apps that something changed; they fetch it through the usual calls. A socket knows
 * only its session, and who may hear is asked of the database at each signal.
 */
export async function liveUpdates(app) {
  const { database, time } = app;
  const io = new Server(app.server, {
    path: '/live',
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1024,
    allowRequest: (request, answer) => answer(null, app.cameEncrypted(request)),
  });

  io.use(async (socket, next) => {
    try {
      const user = await database.one(holderOf(String(socket.handshake.auth.token), time()));
      if (!user) return next(new Error('no_session'));
      socket.join(user.session_id);
      next();
    } catch {
      next(new Error('unavailable'));
    }
  });

  async function relay(payload) {
    if (!io.engine.clientsCount) return;
    const signal = JSON.parse(payload);
    if (signal.kind === 'session') return io.in(signal.id).disconnectSockets(true);
    // `offset 0` keeps the planner from reading every session of the organization.
    const { sessions } = await database.one(sql`
      select array_agg(s.id) as sessions
      from users me, lateral (select * from sessions where user_id = me.id offset 0) s
      where me.active and s.expires_at > ${time().now} and ${AUDIENCES[signal.kind](signal)}`);
    if (sessions) io.to(sessions).emit(signal.kind, { id: signal.listedIn ?? signal.id });
  }

  const stopListening = await listen(database, {
    onSignal: (payload) =>
      relay(payload).catch((err) => {
        app.log.error({ err }, 'signal_lost');
        io.emit('gap');
      }),
    onGap: () => io.emit('gap'),
  });

  app.addHook('preClose', async () => {
    await stopListening();
    io.engine.close();
  });
}
