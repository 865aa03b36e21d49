import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// A URL outside originWhitelist skips onShouldStartLoadWithRequest and opens in another app.
const ALL_ORIGINS = ['*'];

/**
 * Shows a player page in a web view that fills its parent.
 *
 * @param {object} props
 * @param {import('../services/playback/buildPlayerPage.js').PlayerPage} props.page
 * @param {(messageText: string) => void} props.onMessage
 * @param {(navigation: { url: string, target: string }) => boolean} props.onNavigate Returns
 *   whether the web view may load `url`.
 * @param {() => void} props.onError The page failed to load, or its process ended.
 */
export function PlayerView({ page, onMessage, onNavigate, onError }) {
  return (
    <WebView
      testID="player-web-view"
      source={{ html: page.html, baseUrl: page.baseUrl }}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      // Android omits isTopFrame, and reports no http(s) navigation of a subframe.
      onShouldStartLoadWithRequest={({ url, isTopFrame = true }) =>
        onNavigate({ url, target: isTopFrame ? 'top-frame' : 'subframe' })
      }
      onOpenWindow={({ nativeEvent }) =>
        onNavigate({ url: nativeEvent.targetUrl, target: 'new-window' })
      }
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      mediaCapturePermissionGrantType="deny"
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'black' } });
