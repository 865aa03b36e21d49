import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns, for example, "1 video" or "1,200 videos". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "today", "yesterday", "4 Jan" or "4 Jan 2026", for use inside a sentence. */
export function formatDay(time) {
  if (isToday(time)) return 'today';
  if (isYesterday(time)) return 'yesterday';
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDayAndTime(time) {
  return `${formatDay(time)}, ${format(time, 'HH:mm')}`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
