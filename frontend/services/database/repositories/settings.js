import { insertRows } from './sql.js';

/** Times are epoch milliseconds. The theme choice lives in AsyncStorage (store/themeStore.js). */
const DEFAULT_SETTINGS = {
  installId: null,
  isPremium: false,
  premiumCheckedAt: null,
  lastColdStartUrl: null,
  isDriveConnected: false,
  driveAccountEmailHash: null,
  isRestoreOfferPending: false,
  autoBackup: false,
  lastBackupAt: null,
  lastBackupRevision: null,
  backupErrorCode: null,
  restoredBackups: [],
};

const SETTINGS_TABLE = {
  table: 'settings',
  columns: ['key', 'value'],
  onConflict: 'ON CONFLICT DO UPDATE SET value = excluded.value',
};

export async function getSettings(connection) {
  const rows = await connection.getRows('SELECT key, value FROM settings');
  const storedEntries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function updateSettings(transaction, values) {
  const rows = Object.entries(values).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await insertRows(transaction, SETTINGS_TABLE, rows);
  transaction.recordChange({ type: 'settings' });
}

/** Keeps the cached entitlement, which belongs to the store account and not to the user's data. */
export async function resetSettings(transaction) {
  await transaction.execute(
    "DELETE FROM settings WHERE key NOT IN ('isPremium', 'premiumCheckedAt')",
  );
  transaction.recordChange({ type: 'settings' });
}
