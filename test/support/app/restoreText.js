/** Restores the backup `text` into `app` as a picked file, and resolves with the summary. */
export async function restoreText(app, text, mode, onProgress) {
  app.device.filePicker.pickTextFile = async () => ({ text });
  const source = await app.services.restore.pickBackupFile();
  return app.services.restore.restoreBackup(source, { mode, onProgress });
}
