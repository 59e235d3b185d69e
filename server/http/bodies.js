import multipart from '@fastify/multipart';
import { invalid, LIMITS, Refusal } from '@warkat/rules';

export async function readBodies(app) {
  // Clients label a call that has no body in many ways, and mean the same by all of them.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  const refuse = (_request, _body, done) => done(new Refusal('body_type'));
  const unlessEmpty = (parser) => (request, body, done) =>
    body.length ? parser(request, body, done) : done(null, {});

  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, unlessEmpty(parseJson));
  app.addContentTypeParser('*', { parseAs: 'buffer' }, unlessEmpty(refuse));
  await app.register(multipart, { throwFileSizeLimit: false });

  // The rest of a refused upload is read and dropped, or a client that is still sending would stall.
  app.addHook('onError', async (request) => {
    if (request.isMultipart()) request.raw.unpipe().resume();
  });
}

async function* chunksOf(file, tooLarge) {
  try {
    for await (const chunk of file.iterator({ destroyOnReturn: false })) {
      if (file.truncated) break;
      yield chunk;
    }
  } catch {
    throw new Refusal('bad_request');
  }
  if (file.truncated) throw tooLarge;
}

/** The one file of a multipart request: `{ fields, chunks }`, with the fields sent before it. */
export async function readUpload(request, maxBytes = LIMITS.fileBytes) {
  const tooLarge = new Refusal('file_too_large');
  if (!request.isMultipart()) throw new Refusal('body_type');
  if (Number(request.headers['content-length']) > maxBytes + LIMITS.jsonBytes) throw tooLarge;

  // The parser flags a file that merely reaches its limit, hence the extra byte.
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 20, fieldSize: 8192 };
  const part = await request.file({ limits }).catch(() => {
    throw new Refusal('bad_request');
  });
  if (!part) throw invalid({ file: 'required' });

  const texts = Object.entries(part.fields).filter(([, field]) => field.type === 'field');
  const fields = {
    // Browsers and curl write a quotation mark in a file's name this way.
    file_name: part.filename?.replaceAll('%22', '"'),
    ...Object.fromEntries(texts.map(([name, { value }]) => [name, value])),
  };
  return { fields, chunks: chunksOf(part.file, tooLarge) };
}
