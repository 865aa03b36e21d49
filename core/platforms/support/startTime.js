import { findCapture, getParameter } from './urls.js';

const UNIT_TIME_PATTERN = /^(?:(\d{1,3})h)?(?:(\d{1,4})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/i;
const CLOCK_TIME_PATTERN = /^(?:(\d{1,3}):)?(\d{1,4}):(\d{2})$/;

/** Returns the URL's start time (`90`, `1m30s` or `1:30`) in seconds, or 0 when it has none. */
export function getStartSeconds(url) {
  const time =
    findCapture(url.hash, /[#&]a?t=([^&]+)/) ??
    getParameter(url, 't', 'start', 'time_continue', 'time');
  const match = UNIT_TIME_PATTERN.exec(time) ?? CLOCK_TIME_PATTERN.exec(time);
  if (!match) return 0;
  const [hours, minutes, seconds] = match.slice(1).map((digits) => Number(digits ?? 0));
  return hours * 3600 + minutes * 60 + seconds;
}
