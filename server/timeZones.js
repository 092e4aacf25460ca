import { LRUCache } from 'lru-cache';

const calendars = new LRUCache({
  max: 200,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
});

export function isTimeZone(name) {
  try {
    return Boolean(calendars.memo(name));
  } catch {
    return false;
  }
}

/** The date, as `YYYY-MM-DD`, that it is in a time zone at the instant `now`. */
export function todayIn(timeZone, now) {
  const [month, day, year] = calendars.memo(timeZone).format(now).split('/');
  return `${year}-${month}-${day}`;
}
