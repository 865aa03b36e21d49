import { computeCodeChallenge, generateToken, hashToken } from './secrets.js';

/** Counted from the last use, so that an uninstalled app's tokens are not kept indefinitely. */
const SESSION_LIFETIME = '1 year';

export function createSessionRepository({ pool, cipher }) {
  return {
    async deleteExpiredSessions() {
      await pool.query('DELETE FROM drive_sessions WHERE expires_at <= now()');
    },

    /** Redeems a one-time code. Returns null, and keeps the grant, if `codeVerifier` is wrong. */
    async createSession({ code, codeVerifier }) {
      const sessionToken = generateToken();
      const { rows } = await pool.query(
        `WITH redeemed AS (
           DELETE FROM drive_grants
           WHERE code_hash = $1 AND code_challenge = $2 AND expires_at > now()
           RETURNING *
         )
         INSERT INTO drive_sessions
           (token_hash, account_email_hash, encrypted_refresh_token, encrypted_receipt, expires_at)
         SELECT $3, account_email_hash, encrypted_refresh_token, encrypted_receipt, now() + $4
         FROM redeemed
         RETURNING account_email_hash`,
        [
          hashToken(code),
          computeCodeChallenge(codeVerifier),
          hashToken(sessionToken),
          SESSION_LIFETIME,
        ],
      );
      if (rows.length === 0) return null;
      return { sessionToken, accountEmailHash: rows[0].account_email_hash };
    },

    /** Returns `{ refreshToken, receipt }` and extends the session, or returns null. */
    async findSession(sessionToken) {
      const { rows } = await pool.query(
        `UPDATE drive_sessions SET expires_at = now() + $2
         WHERE token_hash = $1 AND expires_at > now()
         RETURNING encrypted_refresh_token, encrypted_receipt`,
        [hashToken(sessionToken), SESSION_LIFETIME],
      );
      if (rows.length === 0) return null;
      return {
        refreshToken: cipher.decryptValue(rows[0].encrypted_refresh_token),
        receipt: cipher.decryptValue(rows[0].encrypted_receipt),
      };
    },

    async updateReceipt(sessionToken, receipt) {
      await pool.query('UPDATE drive_sessions SET encrypted_receipt = $2 WHERE token_hash = $1', [
        hashToken(sessionToken),
        cipher.encryptValue(receipt),
      ]);
    },

    async deleteSession(sessionToken) {
      await pool.query('DELETE FROM drive_sessions WHERE token_hash = $1', [
        hashToken(sessionToken),
      ]);
    },
  };
}
