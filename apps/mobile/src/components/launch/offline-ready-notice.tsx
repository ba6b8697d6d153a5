/** An installed app works offline from the start, so only a browser has anything to say. */
export function OfflineReadyNotice(): null {
  return null;
}
