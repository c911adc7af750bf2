import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';

dayjs.extend(relativeTime);

/** Formats the ISO `timestamp` as seen at `now`: "5 minutes ago". A future time is "just now". */
export function formatRelativeTime(timestamp, now) {
  return dayjs(now).diff(timestamp, 'minute') < 1 ? 'just now' : dayjs(timestamp).from(now);
}
