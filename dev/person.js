// A signed-in user who works through the API, for the sample organization, tests and the benchmark.

/** What a call throws when it is refused. */
export class Refused extends Error {
  constructor(status, body) {
    super(body?.message);
    Object.assign(this, body, { status });
  }
}

/**
 * Makes calls over HTTP. Like any `send`, it takes `{ method, url, headers, body }`, with an object
 * or FormData as the body, and gives `{ status, headers, bytes }`.
 */
export const overHttp =
  (address) =>
  async ({ method, url, headers, body }) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const answer = await fetch(address + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: answer.status,
      headers: Object.fromEntries(answer.headers),
      bytes: new Uint8Array(await answer.arrayBuffer()),
    };
  };

/** Makes calls into a server in this process. */
export const overInject = (app) => async (call) => {
  const { statusCode, headers, rawPayload } = await app.inject(call);
  return { status: statusCode, headers, bytes: new Uint8Array(rawPayload) };
};

function withQuery(path, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value != null);
  return given.length ? `${path}?${new URLSearchParams(given)}` : path;
}

const idsOf = (records = []) => records.map(({ id }) => id);

export class Person {
  /** `session` is what signing in answers; without one this is a visitor. */
  constructor(send, session = {}) {
    this.send = send;
    this.adopt(session);
  }

  adopt(session) {
    const { id, username, full_name, role, unit_id, unit_name, unit_code } = session.user ?? {};
    const unit = { id: unit_id, name: unit_name, code: unit_code };
    Object.assign(this, { session, id, username, full_name, role, unit_id, unit });
  }

  /** The same session through another connection or server. */
  via(send) {
    return new Person(send, this.session);
  }

  /** The whole answer, refused or not. `body` is set when it is JSON. */
  async attempt(method, url, body, headers) {
    const token = this.session.access_token;
    const answer = await this.send({
      method,
      url,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = answer.headers['content-type']?.startsWith('application/json');
    return {
      ...answer,
      body: isJson ? JSON.parse(new TextDecoder().decode(answer.bytes)) : undefined,
    };
  }

  /** The answer's JSON or bytes. Throws Refused. */
  async call(...request) {
    const { status, body, bytes } = await this.attempt(...request);
    if (status >= 400) throw new Refused(status, body);
    return body ?? bytes;
  }

  get = (path, query) => this.call('GET', withQuery(path, query));
  post = (path, body = {}, headers) => this.call('POST', path, body, headers);
  patch = (path, body, headers) => this.call('PATCH', path, body, headers);
  delete = (path, headers) => this.call('DELETE', path, undefined, headers);

  /** Every item of a list, page after page. */
  async all(path, query) {
    const items = [];
    let cursor;
    do {
      const page = await this.get(path, { ...query, cursor });
      items.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor);
    return items;
  }

  /** Posts a file, `{ bytes, name, type }`, after the fields. */
  upload(path, { bytes, name = 'scan.pdf', type }, fields, headers) {
    const form = new FormData();
    for (const [field, value] of Object.entries({ ...fields, file_name: name }))
      form.append(field, value);
    form.append('file', new Blob([bytes], { type }), name);
    return this.post(path, form, headers);
  }

  signIn = async (username, password, more) =>
    new Person(this.send, await this.post('/auth/sign-in', { username, password, ...more }));
  activate = async (username, code, password) =>
    new Person(this.send, await this.post('/auth/activate', { username, code, password }));

  async refresh() {
    this.adopt(await this.post('/auth/refresh', { refresh_token: this.session.refresh_token }));
  }

  list = (box, query) => this.all('/letters', { box, ...query });
  counts = () => this.get('/counts');
  open = (letter) => this.get(`/letters/${letter.id}`);
  download = (attachment) => this.get(`/attachments/${attachment.id}`);
  attach = (letter, file, fields, headers) =>
    this.upload(`/letters/${letter.id}/attachments`, file, fields, headers);

  draftLetter = ({ to, copies, ...fields } = {}) =>
    this.post('/letters', {
      direction: 'internal',
      subject: 'Undangan rapat koordinasi',
      recipient_unit_ids: idsOf(to),
      copy_unit_ids: idsOf(copies),
      ...fields,
    });

  registerLetter = (fields) =>
    this.post('/letters', {
      direction: 'incoming_external',
      subject: 'Permohonan bantuan pengamanan',
      sender_external: 'Dinas Perhubungan Provinsi',
      number: '551/2210/DISHUB',
      letter_date: '2024-01-02',
      received_date: '2024-01-03',
      ...fields,
    });

  edit = (letter, fields) =>
    this.patch(`/letters/${letter.id}`, { version: letter.version, ...fields });
  act = (action, letter, body, headers) =>
    this.post(`/letters/${letter.id}/${action}`, { version: letter.version, ...body }, headers);

  submit = (letter) => this.act('submit', letter);
  approve = (letter) => this.act('approve', letter);
  returnLetter = (letter, note) => this.act('return', letter, { note });
  read = (letter) => this.act('read', letter);
  archive = (letter, category, note) =>
    this.act('archive', letter, { category_id: category.id, note });
  unarchive = (letter) => this.act('unarchive', letter);
  finish = (letter, task, note) => this.act('done', letter, { disposition_id: task.id, note });
  withdraw = (letter, task) => this.act('withdraw', letter, { disposition_id: task.id });

  dispose = (letter, { people, units, ...fields }) =>
    this.act('dispose', letter, {
      to_user_ids: idsOf(people),
      to_unit_ids: idsOf(units),
      instruction: 'Tindak lanjuti',
      ...fields,
    });

  /** As a clerk: drafts and submits. */
  submitLetter = async (fields) => this.submit(await this.draftLetter(fields));
  /** As a head: drafts and sends. */
  sendLetter = async (fields) => this.approve(await this.draftLetter(fields));
}
