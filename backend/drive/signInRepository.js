import { generateToken, hashToken } from './secrets.js';

const SIGN_IN_LIFETIME = '30 minutes';
const GRANT_LIFETIME = '5 minutes';

/** Stores unfinished sign-ins, so that each step can reach a different server process. */
export function createSignInRepository({ pool, cipher }) {
  return {
    async deleteExpiredSignIns() {
      await pool.query('DELETE FROM drive_sign_ins WHERE expires_at <= now()');
      await pool.query('DELETE FROM drive_grants WHERE expires_at <= now()');
    },

    /**
     * `codeChallenge` is the app's, for this server. `codeVerifier` is this server's, for Google.
     *
     * @returns {Promise<string>} The OAuth `state`.
     */
    async createSignIn({ codeChallenge, returnUrl, codeVerifier, receipt }) {
      const state = generateToken();
      await pool.query(
        `INSERT INTO drive_sign_ins (state_hash, code_challenge, return_url,
           encrypted_code_verifier, encrypted_receipt, expires_at)
         VALUES ($1, $2, $3, $4, $5, now() + $6)`,
        [
          hashToken(state),
          codeChallenge,
          returnUrl,
          cipher.encryptValue(codeVerifier),
          cipher.encryptValue(receipt),
          SIGN_IN_LIFETIME,
        ],
      );
      return state;
    },

    /** Deletes and returns the sign-in, or returns null if `state` is unknown, used or expired. */
    async consumeSignIn(state) {
      const { rows } = await pool.query(
        'DELETE FROM drive_sign_ins WHERE state_hash = $1 AND expires_at > now() RETURNING *',
        [hashToken(state)],
      );
      if (rows.length === 0) return null;
      return {
        codeChallenge: rows[0].code_challenge,
        returnUrl: rows[0].return_url,
        codeVerifier: cipher.decryptValue(rows[0].encrypted_code_verifier),
        receipt: cipher.decryptValue(rows[0].encrypted_receipt),
      };
    },

    /** @returns {Promise<string>} The one-time code that `createSession` redeems. */
    async createGrant({ codeChallenge, receipt, email, refreshToken }) {
      const code = generateToken();
      await pool.query(
        `INSERT INTO drive_grants (code_hash, code_challenge, account_email_hash,
           encrypted_refresh_token, encrypted_receipt, expires_at)
         VALUES ($1, $2, $3, $4, $5, now() + $6)`,
        [
          hashToken(code),
          codeChallenge,
          cipher.hashEmail(email),
          cipher.encryptValue(refreshToken),
          cipher.encryptValue(receipt),
          GRANT_LIFETIME,
        ],
      );
      return code;
    },
  };
}
