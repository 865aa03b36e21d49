import { millisecondsInDay } from 'date-fns/constants';

const ENTITLEMENT_CACHE_MS = 7 * millisecondsInDay;

/** Returns whether the store's last answer grants premium at `time`. */
export function isEntitled({ isPremium, premiumCheckedAt }, time) {
  const cacheAgeMs = time - premiumCheckedAt;
  // A negative age means that the clock was set back.
  return isPremium && cacheAgeMs >= 0 && cacheAgeMs <= ENTITLEMENT_CACHE_MS;
}
