import { createMemoryServer } from '../../../dev/memory';
import { turnableClock } from '../../../dev/sample/fill';

export const clock = turnableClock();
export const server = createMemoryServer({ clock });
/** The parts of each multipart body, as React Native hands them to the phone. */
export const uploads = [];
/** Answers, by `METHOD /path`, to calls that only the real server has. */
export const cannedAnswers = new Map();

/** A page of the admin log. */
export const LOG = {
  next_cursor: null,
  items: [
    {
      id: 1,
      at: '2024-02-01T03:00:00Z',
      actor_name: 'Yusuf Hakim',
      action: 'updated',
      target_kind: 'user',
      target_name: 'Putri Ayu',
      changes: { role: { from: 'staff', to: 'head' } },
      flag: 'new_head',
      unseen: true,
    },
  ],
};

// Loaded late, since the library needs its native half first.
export const fileAt = (uri) => new (require('expo-file-system').File)(uri);

export async function answerTo(request) {
  const path = new URL(request.url).pathname.replace(/[\da-f-]{36}/g, ':id');
  const canned = cannedAnswers.get(`${request.method} ${path}`);
  if (!canned) return server.send(request);
  const answer = await canned(request);
  const isFile = answer instanceof Uint8Array;
  return { status: 200, bytes: isFile ? answer : new TextEncoder().encode(JSON.stringify(answer)) };
}

export async function withFilesRead(form) {
  const parts = form.getParts();
  uploads.push(parts);
  const read = new FormData();
  for (const { fieldName, string, uri } of parts)
    read.append(fieldName, string ?? new Blob([await fileAt(uri).bytes()]));
  return read;
}
