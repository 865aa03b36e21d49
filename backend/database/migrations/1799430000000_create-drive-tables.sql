-- Up Migration

-- A sign-in that waits for the consent page.
CREATE TABLE drive_sign_ins (
  state_hash bytea PRIMARY KEY,
  code_challenge text NOT NULL,
  return_url text NOT NULL,
  encrypted_code_verifier bytea NOT NULL,
  encrypted_receipt bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A granted sign-in that waits for the app to redeem its one-time code.
CREATE TABLE drive_grants (
  code_hash bytea PRIMARY KEY,
  code_challenge text NOT NULL,
  account_email_hash text NOT NULL,
  encrypted_refresh_token bytea NOT NULL,
  encrypted_receipt bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Each session has its own refresh token, so that granting consent again on a new phone does not
-- reactivate the session of a lost one.
CREATE TABLE drive_sessions (
  token_hash bytea PRIMARY KEY,
  account_email_hash text NOT NULL,
  encrypted_refresh_token bytea NOT NULL,
  encrypted_receipt bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX drive_sessions_expires_at ON drive_sessions (expires_at);

-- Down Migration

DROP TABLE drive_sessions, drive_grants, drive_sign_ins;
