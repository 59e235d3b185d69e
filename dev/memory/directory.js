// What the pickers offer, and who acts for a head.
import { actingHeadSchema, parse, Refusal } from '@warkat/rules';
import { head, member, signedIn } from './access.js';
import { browseCategories, unitsByName } from './admin.js';
import { pick, sortedBy, wholeList } from './answers.js';

export const isColleagueOf = (user) => (other) =>
  other.unit_id === user.unit_id && other.active && other.role !== 'admin';

function listUnits({ store }) {
  const led = store.users
    .all(({ role, active }) => role === 'head' && active)
    .map((user) => user.unit_id);
  const open = unitsByName(store).filter(({ active }) => active);
  return wholeList(
    open.map((unit) => ({
      ...pick(unit, 'id code name parent_id active'),
      has_head: led.includes(unit.id),
    })),
  );
}

function listColleagues({ store, user }) {
  const colleagues = sortedBy(store.users.all(isColleagueOf(user)), (each) =>
    each.full_name.toLowerCase(),
  );
  return wholeList(colleagues.map((each) => pick(each, 'id full_name rank post role')));
}

/** The six most often named in the user's last forty dispositions, confidential letters aside. */
function listRecentRecipients({ store, user }) {
  const given = store.letters
    .all((letter) => letter.classification !== 'confidential')
    .flatMap((letter) => letter.tasks)
    .filter((task) => task.from_user === user.id && task.from_unit_id === user.unit_id);
  const named = sortedBy(given, (task) => -task.position)
    .slice(0, 40)
    .map((task) => task.to_user ?? task.to_unit_id);
  const ranked = sortedBy(new Set(named), (id) => -named.filter((each) => each === id).length);
  return wholeList(ranked.slice(0, 6).map((id) => ({ id })));
}

const namingsOf = ({ store, user }) =>
  store.namings.all(({ unit_id, ended }) => unit_id === user.unit_id && !ended);

const showNaming = ({ users }, naming) => ({
  ...pick(naming, 'id user_id from_date to_date'),
  full_name: users.get(naming.user_id).full_name,
  head_name: users.get(naming.head_id).full_name,
});

export const directoryCalls = {
  'GET /units': signedIn(listUnits),
  'GET /categories': signedIn((call) => browseCategories(call, ({ active }) => active)),
  'GET /colleagues': member(listColleagues),
  'GET /recent-recipients': member(listRecentRecipients),

  'GET /unit/acting-heads': head((call) => {
    const coming = namingsOf(call).filter((naming) => naming.to_date >= call.today);
    return wholeList(
      sortedBy(coming, (naming) => naming.from_date).map((naming) =>
        showNaming(call.store, naming),
      ),
    );
  }),
  'POST /unit/acting-heads': head(({ store, user, body, today }) => {
    const input = parse(actingHeadSchema, body, { today });
    store.users.named(
      'user_id',
      [input.user_id],
      (named) => isColleagueOf(user)(named) && named.role !== 'head',
    );
    return showNaming(
      store,
      store.namings.add({ ...input, unit_id: user.unit_id, head_id: user.id }),
    );
  }),
  'DELETE /unit/acting-heads/:id': head((call) => {
    const naming = namingsOf(call).find(({ id }) => id === call.params.id);
    if (!naming) throw new Refusal('not_found');
    naming.ended = true;
    return showNaming(call.store, naming);
  }),
};
