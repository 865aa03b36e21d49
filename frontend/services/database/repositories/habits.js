import { insertRows } from './sql.js';

const HABITS_TABLE = {
  table: 'tagHabits',
  columns: ['tagId', 'platform', 'contentType', 'acceptCount', 'rejectCount'],
  onConflict: `ON CONFLICT DO UPDATE SET
    acceptCount = acceptCount + excluded.acceptCount,
    rejectCount = rejectCount + excluded.rejectCount`,
};

const NAME_REJECTIONS_TABLE = {
  table: 'nameRejections',
  columns: ['suggestionKey', 'platform', 'contentType', 'rejectCount'],
  onConflict: 'ON CONFLICT DO UPDATE SET rejectCount = rejectCount + excluded.rejectCount',
};

async function selectHabits(connection, condition, parameters) {
  return {
    habits: await connection.getRows(`SELECT * FROM tagHabits WHERE ${condition}`, parameters),
    nameRejections: await connection.getRows(
      `SELECT * FROM nameRejections WHERE ${condition}`,
      parameters,
    ),
  };
}

export function getAllHabits(connection) {
  return selectHabits(connection, 'true', []);
}

export function getMatchingHabits(connection, { platform, contentType }) {
  return selectHabits(connection, 'platform = ? AND contentType = ?', [platform, contentType]);
}

/** Adds the counts of each of `increments` to the stored habit, creating it when absent. */
export async function incrementHabits(transaction, increments) {
  if (increments.length === 0) return;
  await insertRows(transaction, HABITS_TABLE, increments);
  transaction.recordChange({ type: 'habits' });
}

export async function incrementNameRejections(transaction, increments) {
  if (increments.length === 0) return;
  await insertRows(transaction, NAME_REJECTIONS_TABLE, increments);
  transaction.recordChange({ type: 'habits' });
}

export async function moveNameRejectionsToTag(transaction, suggestionKey, tagId) {
  const rejections = await transaction.getRows(
    'DELETE FROM nameRejections WHERE suggestionKey = ? RETURNING *',
    [suggestionKey],
  );
  const increments = rejections.map((rejection) => ({ ...rejection, tagId, acceptCount: 0 }));
  await incrementHabits(transaction, increments);
}

export async function copyHabitsToTag(transaction, sourceTagId, targetTagId) {
  const habits = await transaction.getRows('SELECT * FROM tagHabits WHERE tagId = ?', [
    sourceTagId,
  ]);
  const increments = habits.map((habit) => ({ ...habit, tagId: targetTagId }));
  await incrementHabits(transaction, increments);
}

export async function replaceAllHabits(transaction, { habits, nameRejections }) {
  await transaction.execute('DELETE FROM tagHabits; DELETE FROM nameRejections;');
  await incrementHabits(transaction, habits);
  await incrementNameRejections(transaction, nameRejections);
}
