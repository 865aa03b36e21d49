export async function setThumbnailPath(transaction, video, thumbnailPath) {
  await transaction.run('UPDATE videos SET thumbnailPath = ? WHERE id = ?', [
    thumbnailPath,
    video.id,
  ]);
  const unusedThumbnailPaths = video.thumbnailPath ? [video.thumbnailPath] : [];
  transaction.recordChange({ type: 'thumbnail', videoIds: [video.id], unusedThumbnailPaths });
}

/** Hands the file of `source` to `target`, so that deleting `source` leaves the file in place. */
export async function moveThumbnailPath(transaction, source, target) {
  await transaction.run('UPDATE videos SET thumbnailPath = NULL WHERE id = ?', [source.id]);
  await setThumbnailPath(transaction, target, source.thumbnailPath);
}

/** Records a repair at `time`. Returns false when the video had one within `intervalMs`. */
export async function claimThumbnailRepair(transaction, videoId, { time, intervalMs }) {
  const { changes } = await transaction.run(
    `UPDATE videos SET thumbnailRepairedAt = ?
     WHERE id = ? AND (thumbnailRepairedAt IS NULL OR abs(? - thumbnailRepairedAt) >= ?)
       AND NOT EXISTS (SELECT 1 FROM metadataJobs WHERE videoId = videos.id)`,
    [time, videoId, time, intervalMs],
  );
  return changes > 0;
}

/** Takes the files from the videos with `canonicalUrls`, for `attachThumbnailPaths` to give back. */
export async function detachThumbnailPaths(transaction, canonicalUrls) {
  const rows = await transaction.getRows(
    'SELECT canonicalUrl, thumbnailPath FROM videos WHERE thumbnailPath IS NOT NULL',
  );
  const detachedRows = rows.filter((row) => canonicalUrls.has(row.canonicalUrl));
  await attachThumbnailPaths(
    transaction,
    detachedRows.map((row) => ({ ...row, thumbnailPath: null })),
  );
  return detachedRows;
}

export async function attachThumbnailPaths(transaction, rows) {
  await transaction.run(
    `UPDATE videos SET thumbnailPath = entry.value ->> 'thumbnailPath'
     FROM json_each(?) AS entry WHERE canonicalUrl = entry.value ->> 'canonicalUrl'`,
    [JSON.stringify(rows)],
  );
  transaction.recordChange({ type: 'thumbnail' });
}
