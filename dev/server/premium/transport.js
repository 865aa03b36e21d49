export const AUTHORIZATION_PATH = '/accounts.google.com/o/oauth2/v2/auth';

/** Returns the transport for `createPremiumClients` that keeps every request on loopback. */
export function createFakesTransport(fakesUrl) {
  const loopbackUrl = `http://127.0.0.1:${new URL(fakesUrl).port}`;
  return {
    /** Sends https://HOST/PATH to /HOST/PATH on the fakes server. */
    fetch(url, options) {
      const { host, pathname, search } = new URL(url);
      return fetch(`${loopbackUrl}/${host}${pathname}${search}`, options);
    },
    oauthEndpoints: { oauth2AuthBaseUrl: `${fakesUrl}${AUTHORIZATION_PATH}` },
  };
}
