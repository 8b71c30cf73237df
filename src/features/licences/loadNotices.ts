import type { ThirdPartyNotices } from './ThirdPartyNotices';

/** Uses `require`, so that the JSON is evaluated on the first call and not at start-up. */
export function loadNotices(): ThirdPartyNotices {
  return require('./notices.json');
}
