import { ValidationError } from 'yup';
import { invalid, Refusal } from '../errors.js';

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Drops what the schema does not name before yup looks: a key such as `constructor` makes it throw. */
function known(schema, value) {
  if (schema.innerType && Array.isArray(value))
    return value.map((item) => known(schema.innerType, item));
  if (!schema.fields || !isRecord(value)) return value;
  const names = Object.keys(schema.fields).filter((name) => value[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, known(schema.fields[name], value[name])]));
}

/** The clean value of a request or form. Throws a refusal that names each bad field. */
export function parse(schema, input, context = {}) {
  if (!isRecord(input ?? {})) throw new Refusal('bad_request');
  try {
    return schema.validateSync(known(schema, input ?? {}), {
      context,
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path.match(/^\w+/)[0]] ??= message;
    throw invalid(fields);
  }
}

/** The same check in the shape that Formik's `validate` returns: `{ field: fault }`. */
export function faultsOf(schema, values, context) {
  try {
    parse(schema, values, context);
    return {};
  } catch (error) {
    if (!error.fields) throw error;
    return error.fields;
  }
}

/** A stored record with some fields changed, checked as a whole. */
export function parseChanges(schema, record, changes, context) {
  if (!isRecord(changes ?? {})) throw new Refusal('bad_request');
  return parse(schema, { ...record, ...changes }, context);
}
