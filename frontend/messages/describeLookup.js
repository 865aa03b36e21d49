/** Returns a line about an unfinished or failed metadata lookup, or null after a successful one. */
export function describeLookup({ metaStatus }, isOnline) {
  if (metaStatus === 'ok') return null;
  if (metaStatus === 'failed') return "Couldn't get the details. The link is kept.";
  return isOnline ? 'Getting the details…' : "Details will fill in when you're online.";
}
