/** The identifiers and credentials that the fakes accept. */
export const APP_ID = 'app.tuckreel.dev';
export const PRODUCT_ID = 'premium_monthly';
export const APP_STORE_ISSUER_ID = 'dev-issuer';
export const SERVICE_ACCOUNT_EMAIL = 'play-verifier@example.test';
export const OAUTH_CLIENT = { id: 'dev-client', secret: 'dev-client-secret' };
export const MODEL = { name: 'dev-tagger', apiKey: 'dev-model-key' };

/** Returns the API's environment variables that match the fakes. */
export function getPremiumEnvironment({ state, appUrl, apiUrl }) {
  return {
    APP_STORE_BUNDLE_ID: APP_ID,
    APP_STORE_APP_APPLE_ID: '1',
    APP_STORE_PRODUCT_IDS: PRODUCT_ID,
    APP_STORE_ISSUER_ID,
    APP_STORE_KEY_ID: 'dev-key',
    APP_STORE_PRIVATE_KEY: state.data.appStoreApiKey,
    APP_STORE_ROOT_CERTIFICATES: state.data.certificateChain.certificates.at(-1),
    APP_STORE_ENVIRONMENT: 'Sandbox',
    GOOGLE_PLAY_PACKAGE_NAME: APP_ID,
    GOOGLE_PLAY_PRODUCT_IDS: PRODUCT_ID,
    GOOGLE_PLAY_CLIENT_EMAIL: SERVICE_ACCOUNT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: state.data.serviceAccountKey,
    DRIVE_CLIENT_ID: OAUTH_CLIENT.id,
    DRIVE_CLIENT_SECRET: OAUTH_CLIENT.secret,
    DRIVE_REDIRECT_URL: `${apiUrl}/drive/callback`,
    DRIVE_ENCRYPTION_KEY: Buffer.alloc(32, 'dev').toString('base64'),
    DRIVE_RETURN_URLS: `tuckreel://drive-sign-in,tuckreel-dev://drive-sign-in,${appUrl}/drive-sign-in.html`,
    MODEL_BASE_URL: 'https://model.example.test/v1',
    MODEL_NAME: MODEL.name,
    MODEL_API_KEY: MODEL.apiKey,
    // A change made through a control route must apply to the next request.
    RECEIPT_CACHE_TTL_SECONDS: '0',
    // Parallel browser tests share one client address.
    PREMIUM_RATE_LIMIT_PER_MINUTE: '1000000',
  };
}
