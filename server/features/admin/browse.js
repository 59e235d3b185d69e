import { browseSchema, parse } from '@warkat/rules';
import { sql } from '../../database/sql.js';
import { sendJson } from '../../http/access.js';

/** The handler of a list of users, categories or log entries. */
export const browse = (page, options) =>
  sendJson(({ query }) => page(parse(browseSchema, query), options));

/** Whether each word of a search stands somewhere in `text`. */
export const hasWords = (text, search) =>
  search &&
  sql`lower(${text}) like all (${search
    .toLowerCase()
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)})`;
