const LIBRARY_QUERIES = ['video', 'videoList', 'videoCount', 'tags', 'tagCoverage', 'suggestions'];

/** The queries that each type of database change can make stale. */
const STALE_QUERIES = {
  videosAdded: ['video', 'videoList', 'videoCount'],
  videosUpdated: ['video', 'videoList', 'suggestions'],
  videosDeleted: LIBRARY_QUERIES,
  videoTags: ['video', 'videoList', 'tags', 'tagCoverage', 'suggestions'],
  thumbnail: ['video'],
  tags: ['tags', 'suggestions'],
  tagDeleted: LIBRARY_QUERIES,
  habits: ['suggestions'],
  suggestions: ['suggestions'],
  settings: ['settings'],
  libraryReset: LIBRARY_QUERIES,
};

/** A list holds only ids, so an edit affects it only when its filter reads the edited data. */
function isListAffected(filter, changeType) {
  if (changeType === 'videoTags') return filter.tagIds.length > 0 || filter.includesUntagged;
  if (changeType === 'videosUpdated') {
    return filter.searchText !== '' || filter.platform !== null || filter.sortOrder === 'title';
  }
  return true;
}

function isQueryAffected([name, argument], { type, videoIds }) {
  if (!STALE_QUERIES[type]?.includes(name)) return false;
  if (name === 'video') return videoIds?.includes(argument) ?? true;
  if (name === 'videoList') return isListAffected(argument, type);
  return true;
}

/** @param {import('../services/database/database.js').Change[]} changes One commit's changes. */
export function invalidateChangedQueries(queryClient, changes) {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => changes.some((change) => isQueryAffected(queryKey, change)),
  });
}
