const { withMainActivity } = require('expo/config-plugins');

const insertBefore = require('./insertBefore.cjs');

// When the process is dead but its task is still in Recents, Android delivers a share through
// onNewIntent before React exists, and React Native drops it.
const HOLD_EARLY_SHARE = `  private var hasResumed = false

  override fun onResume() {
    super.onResume()
    hasResumed = true
  }

  override fun onNewIntent(intent: android.content.Intent) {
    if (hasResumed || intent.action != android.content.Intent.ACTION_SEND) {
      super.onNewIntent(intent)
    } else {
      expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
      expo.modules.shareintent.ExpoShareIntentSingleton.isPending = true
    }
  }

`;

// A recreated activity receives the share that first started its task.
const DROP_REPLAYED_SHARE = `    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.action == android.content.Intent.ACTION_SEND && (isFromHistory || savedInstanceState != null)) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
`;

module.exports = function withAndroidShareDelivery(config) {
  return withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    const source = insertBefore(modResults.contents, '  override fun onCreate(', HOLD_EARLY_SHARE);
    modResults.contents = insertBefore(source, '    super.onCreate(', DROP_REPLAYED_SHARE);
    return modConfig;
  });
};
