async function* entriesOf(batches) {
  for await (const batch of batches) yield* JSON.parse(batch);
}

/** The task of a book's thread. `write(entries, facts)` gives the file, piece by piece. */
export const bookWriter =
  (write) =>
  ({ batches, facts, file }) =>
    ReadableStream.from(write(entriesOf(batches), facts)).pipeTo(file);
