const POLL_INTERVAL_MS = 100;

/** Returns the popup's address, or null while it shows a page of another origin. */
function readPopupUrl(popup) {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

/** Runs the drive sign-in in a popup window. */
export function createPopupAuthBrowser() {
  const returnUrl = `${window.location.origin}/drive-sign-in.html`;

  async function openSession(authorizationUrl) {
    const popup = window.open(authorizationUrl, 'drive-sign-in', 'popup,width=440,height=640');
    if (!popup) throw new Error('The browser blocked the sign-in popup');
    while (!popup.closed) {
      const url = readPopupUrl(popup);
      if (url?.startsWith(returnUrl)) {
        popup.close();
        return url;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  }

  return { returnUrl, openSession };
}
