let receiveShare = null;

/** Stands in for the system share sheet. A browser has no stored share and no source app. */
export const browserShareSource = {
  subscribe(listener) {
    receiveShare = listener;
  },
  returnToSourceApp() {},
};

export function deliverShare(text) {
  return receiveShare({ text, mayBeReplay: false, acknowledge() {} });
}

/** Returns the `share` query parameter, or null, and removes it so a reload does not repeat it. */
export function takeShareFromAddress() {
  const url = new URL(window.location.href);
  const text = url.searchParams.get('share');
  url.searchParams.delete('share');
  window.history.replaceState(null, '', url);
  return text;
}
