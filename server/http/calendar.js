import { dayAt } from '@warkat/rules';

/** Gives the app `time()`: `{ now, today, utcOffset, timeZone }` in the organization's time zone. */
export function keepCalendar(app, { clock, timeZone }) {
  const zone = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });

  app.decorate('time', () => {
    const now = clock();
    const [, sign, hours = 0, minutes = 0] = zone.format(now).match(/GMT(?:(.)(\d\d):(\d\d))?/);
    const utcOffset = (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
    return { now, today: dayAt(now, utcOffset), utcOffset, timeZone };
  });
}
