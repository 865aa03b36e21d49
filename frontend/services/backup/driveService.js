import { getSettings, updateSettings } from '../database/repositories/settings.js';
import { ServiceError } from '../ServiceError.js';

const SESSION_TOKEN_KEY = 'driveSessionToken';

/** Owns the drive session: the token in secure storage and the account state in the settings. */
export function createDriveService(dependencies) {
  const { database, api, settings, premium, secureStore, authBrowser, crypto } = dependencies;

  /** Runs the consent flow. Resolves with the new session, or with null when the user cancels. */
  async function requestSession() {
    const receipt = await premium.getReceipt();
    const { codeVerifier, codeChallenge } = await crypto.generatePkcePair();
    const { authorizationUrl } = await api.startDriveSignIn(
      { codeChallenge, returnUrl: authBrowser.returnUrl },
      { receipt },
    );
    const redirectUrl = await authBrowser.openSession(authorizationUrl);
    if (!redirectUrl) return null;

    const { searchParams } = new URL(redirectUrl);
    const error = searchParams.get('error');
    if (error === 'canceled') return null;
    if (error === 'permission_missing') throw new ServiceError('drive_permission_missing');
    if (error) throw new ServiceError('drive_sign_in_failed');
    return api.completeDriveSignIn({ code: searchParams.get('code'), codeVerifier });
  }

  async function recordAccount(transaction, accountEmailHash) {
    const { installId, driveAccountEmailHash } = await getSettings(transaction);
    await updateSettings(transaction, {
      installId: installId ?? crypto.generateId(),
      isDriveConnected: true,
      backupErrorCode: null,
    });
    if (accountEmailHash === driveAccountEmailHash) return;
    await updateSettings(transaction, {
      driveAccountEmailHash: accountEmailHash,
      isRestoreOfferPending: true,
      autoBackup: false,
      lastBackupAt: null,
      lastBackupRevision: null,
    });
  }

  /** Resolves with true once signed in, and with false when the user cancels. */
  async function signIn() {
    const session = await requestSession();
    if (!session) return false;
    await secureStore.setItem(SESSION_TOKEN_KEY, session.sessionToken);
    await database.write((transaction) => recordAccount(transaction, session.accountEmailHash));
    return true;
  }

  /** Deletes the token from this device and resolves with its former value. */
  async function removeSessionToken() {
    const sessionToken = await secureStore.getItem(SESSION_TOKEN_KEY);
    if (sessionToken) await secureStore.deleteItem(SESSION_TOKEN_KEY);
    return sessionToken;
  }

  async function clearLocalSession() {
    await settings.updateSettings({ isDriveConnected: false });
    await removeSessionToken();
  }

  async function handleRejectedSession(sessionToken, backupErrorCode) {
    // The user may have disconnected, erased or signed in again since the request began.
    if (sessionToken !== (await secureStore.getItem(SESSION_TOKEN_KEY))) return;
    await settings.updateSettings({ backupErrorCode });
    if (backupErrorCode === 'drive_access_revoked')
      await settings.updateSettings({ autoBackup: false });
    await clearLocalSession();
  }

  /** Calls `sendRequest(sessionToken)`, and signs out locally when the session is unusable. */
  async function callWithSession(sendRequest) {
    const sessionToken = await secureStore.getItem(SESSION_TOKEN_KEY);
    try {
      if (!sessionToken) throw new ServiceError('sign_in_required');
      return await sendRequest(sessionToken);
    } catch (error) {
      if (error.code === 'sign_in_required' || error.code === 'drive_access_revoked') {
        await handleRejectedSession(sessionToken, error.code);
      }
      throw error;
    }
  }

  /** Rejects when the server cannot be reached, because it would keep the drive token. */
  async function disconnect() {
    const sessionToken = await secureStore.getItem(SESSION_TOKEN_KEY);
    if (sessionToken) await api.deleteSession({ sessionToken });
    await settings.updateSettings({ autoBackup: false, backupErrorCode: null });
    await clearLocalSession();
  }

  /** The iOS keychain outlives an uninstall, so a token can exist that the database never saw. */
  async function discardOrphanedSession() {
    const { isDriveConnected } = await settings.getSettings();
    if (isDriveConnected) return;
    const sessionToken = await removeSessionToken();
    // Best effort and not awaited: erasing must also work offline.
    if (sessionToken) api.deleteSession({ sessionToken }).catch(() => {});
  }

  const listBackups = () => callWithSession((sessionToken) => api.listBackups({ sessionToken }));
  const dismissRestoreOffer = () => settings.updateSettings({ isRestoreOfferPending: false });

  /** Resolves with true while a newly connected drive holds backups not yet offered to the user. */
  async function checkRestoreOffer() {
    const { isRestoreOfferPending } = await settings.getSettings();
    if (!isRestoreOfferPending) return false;
    const hasBackups = (await listBackups()).length > 0;
    if (!hasBackups) await dismissRestoreOffer();
    return hasBackups;
  }

  return {
    signIn,
    disconnect,
    callWithSession,
    discardOrphanedSession,
    listBackups,
    checkRestoreOffer,
    dismissRestoreOffer,
  };
}
