import { isId, Refusal } from '@warkat/rules';

/** An id from the path. One that cannot exist is refused like one that does not. */
export function idParam(request, refusal = 'not_found', name = 'id') {
  const id = request.params[name];
  if (!isId(id)) throw new Refusal(refusal);
  return id.toLowerCase();
}
