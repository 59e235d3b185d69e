import { expect, test } from 'vitest';
import { fieldsOf, withField } from '../support/bad-input.js';
import { runSql } from '../support/database.js';
import { emptyServer } from '../support/office.js';
import { makeCall, officeWithRoutes, soundCalls } from '../support/routes.js';

const MARKER = 'zqjxvk';

// While the switch is on every write fails, and quotes its whole row as PostgreSQL's own errors can.
const FAILING_WRITES = `
  create schema trap;
  create table trap.switch ();
  create function trap.fail() returns trigger language plpgsql as $$
  begin
    if exists (select from trap.switch) then
      raise exception e'% \\n    at % (row.js:1:1)', old, new using detail = coalesce(new, old)::text;
    end if;
    return coalesce(new, old);
  end $$;
  do $$ begin
    execute (select string_agg(format(
      'create trigger fail before insert or update or delete on %I for each row execute function trap.fail()', tablename), ';')
      from pg_tables where schemaname = 'public');
  end $$`;

test('no text, password, code or token reaches the log, whatever goes wrong', async () => {
  const place = await officeWithRoutes();
  const { storage, log } = place;
  const secrets = new Set([MARKER]);
  await runSql(storage, FAILING_WRITES);

  for (const [route, prepare] of soundCalls(place, MARKER)) {
    const call = { ...(await prepare()), headers: { 'user-agent': MARKER } };
    const { password, code, refresh_token } = route.includes('/auth/') ? { ...call.body } : {};
    for (const secret of [call.as.session.access_token, password, code, refresh_token])
      secrets.add(secret ?? MARKER);

    for (const field of fieldsOf(call))
      await makeCall(route, withField(...field, { [MARKER]: MARKER })(await prepare()));
    await runSql(storage, 'insert into trap.switch default values');
    await makeCall(route, call);
    await runSql(storage, 'delete from trap.switch; alter table copies rename to mislaid');
    await makeCall(route, call);
    await runSql(storage, 'alter table mislaid rename to copies');
    await makeCall(route, call);
    await makeCall(`${route}/${MARKER}`, call);
  }

  const failedRoutes = log.map((line) => JSON.parse(line).req?.route);
  expect(failedRoutes).toEqual(
    expect.arrayContaining([
      '/auth/sign-in',
      '/auth/refresh',
      '/letters',
      '/letters/:id/attachments',
    ]),
  );
  expect(log.filter((line) => [...secrets].some((secret) => line.includes(secret)))).toEqual([]);
});

test("a library's own log line gives away neither an error's words nor an address", async () => {
  const { app, log } = await emptyServer();
  const err = new Error(MARKER);
  app.log.error(err);
  app.log.warn({ err }, err.message);
  app.log.warn(`Reply was already sent in "/letters?q=${MARKER}"`);

  expect(log).toHaveLength(3);
  expect(log.join()).not.toContain(MARKER);
});
