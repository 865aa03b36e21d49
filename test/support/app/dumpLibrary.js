const LIBRARY_TABLES = ['videos', 'tags', 'videoTags', 'shortLinks', 'tagHabits', 'nameRejections'];

const compareRows = (left, right) => JSON.stringify(left).localeCompare(JSON.stringify(right));

/** Returns every library row of `app`, by table, in an order that does not depend on insertion. */
export function dumpLibrary(app) {
  return Object.fromEntries(
    LIBRARY_TABLES.map((table) => [table, app.getRows(table).sort(compareRows)]),
  );
}
