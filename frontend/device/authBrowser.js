import Constants from 'expo-constants';
import * as WebBrowser from 'expo-web-browser';

const returnUrl = `${Constants.expoConfig.scheme}://drive-sign-in`;

export const authBrowser = {
  returnUrl,

  /** Resolves with the URL that the sign-in ended on, or with null when the user closes it. */
  async openSession(authorizationUrl) {
    const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
