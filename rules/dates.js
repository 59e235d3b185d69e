// A calendar date is a YYYY-MM-DD string everywhere, so that no time zone can shift it.
// Such strings compare correctly with < and >.
import { DAY, MINUTE } from './durations.js';

const midnight = (day) => Date.parse(`${day}T00:00:00Z`);
const dayOf = (milliseconds) => new Date(milliseconds).toISOString().slice(0, 10);

export const isDay = (text) =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(midnight(text)) &&
  dayOf(midnight(text)) === text;

export const addDays = (day, days) => dayOf(midnight(day) + days * DAY);

/** The date at an instant, in a zone that is `utcOffset` minutes east of UTC. */
export const dayAt = (instant, utcOffset) =>
  dayOf(new Date(instant).getTime() + utcOffset * MINUTE);

export const yearOf = (day) => Number(day.slice(0, 4));
export const monthOf = (day) => Number(day.slice(5, 7));

/** Retention counts whole years after the year of the letter. */
export const keepUntil = (letterDate, retentionYears) =>
  `${yearOf(letterDate) + retentionYears}-12-31`;
