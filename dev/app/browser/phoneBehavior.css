/* A browser scrolls a container with hidden overflow to reveal a focused input. A phone does not. */
[data-testid='themed-root'],
[role='dialog'] > div > div {
  overflow: clip !important;
}

/* On a phone, a covered screen keeps its layout and therefore its scroll position. */
main div[hidden],
main div[aria-hidden='true']:is([style*='display: none']) {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, a multiline input grows with its text. */
main textarea {
  field-sizing: content;
}
