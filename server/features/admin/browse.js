import { browseSchema, parse } from '@warkat/rules';
import { sendJson } from '../../http/access.js';

/** The handler of a list of users, categories or log entries. */
export const browse = (page, options) =>
  sendJson(({ query }) => page(parse(browseSchema, query), options));
