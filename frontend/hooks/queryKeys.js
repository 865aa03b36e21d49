export const queryKeys = {
  video: (videoId) => ['video', videoId],
  videoList: (filter) => ['videoList', filter],
  videoCount: ['videoCount'],
  tags: ['tags'],
  tagCoverage: (videoIds) => ['tagCoverage', videoIds],
  suggestions: (videoId) => ['suggestions', videoId],
  settings: ['settings'],
  entitlement: ['entitlement'],
  backups: (accountHash) => ['backups', accountHash],
  restoreOffer: (accountHash) => ['restoreOffer', accountHash],
};
