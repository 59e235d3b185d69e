/** `{ field: { from, to } }` for the fields that differ. */
export const differences = (fields, before, after) =>
  Object.fromEntries(
    fields
      .map((name) => [name, { from: before?.[name] ?? null, to: after?.[name] ?? null }])
      .filter(([, { from, to }]) => JSON.stringify(from) !== JSON.stringify(to)),
  );
