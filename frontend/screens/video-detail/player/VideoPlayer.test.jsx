import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readSharedLink } from '@tuckreel/core/links/index.js';
import { AppState, Linking, NativeModules, View } from 'react-native';

import { PlayerView } from '../../../device/PlayerView.jsx';
import { PLAYER_TIMEOUT_MS } from '../../../hooks/usePlayer.js';
import { ServicesContext } from '../../../hooks/useServices.js';
import { VideoPlayer } from './VideoPlayer.jsx';

const VIDEO_URL = 'https://youtu.be/kY0t0_3dAys?t=250';
const FAILURE_TITLE = "Can't play here";

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const openUrl = jest.fn(async () => {});
const { shouldStartLoadWithLockIdentifier } = NativeModules.RNCWebViewModule;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function VideoScreen({ route }) {
  return <VideoPlayer video={readSharedLink(route.params.url)} />;
}

function renderPlayer({ url = VIDEO_URL, isOnline = true } = {}) {
  const network = { isOnline: () => isOnline, subscribe: () => () => {} };
  render(
    <ServicesContext value={{ services: {}, device: { PlayerView, openUrl, network } }}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Video" component={VideoScreen} initialParams={{ url }} />
          <Stack.Screen name="Other" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const queryWebView = () => screen.queryByTestId('player-web-view', { includeHiddenElements: true });

function startPlayer(options) {
  renderPlayer(options);
  pressButton('Play video');
}

/** Emits an event from the native view, so that it passes through react-native-webview's own code. */
function emitNativeEvent(name, nativeEvent = {}) {
  fireEvent(queryWebView(), name, { nativeEvent, persist() {}, isDefaultPrevented: () => false });
}

function postPlayerMessage(data) {
  emitNativeEvent('message', { data: JSON.stringify({ type: 'player-message', data }) });
}

describe('starting', () => {
  test('loads no player before a tap', () => {
    renderPlayer();

    expect(queryWebView()).toBeNull();
  });

  test("a tap loads the player at the link's start time, under an https base URL", () => {
    startPlayer();

    expect(queryWebView().props.newSource).toMatchObject({
      html: expect.stringContaining('/embed/kY0t0_3dAys?start=250'),
      baseUrl: expect.stringMatching(/^https:/),
    });
  });

  test('a site without a player opens externally', () => {
    renderPlayer({ url: 'https://fieldnotes.example/videos/1' });

    pressButton('Open in app/browser');

    expect(openUrl).toHaveBeenCalledWith('https://fieldnotes.example/videos/1');
  });
});

describe('failures', () => {
  test.each([
    [100, /removed or made private/],
    [150, /inside other apps/],
  ])('error %d after the player is ready names its cause', (errorCode, expectedMessage) => {
    startPlayer();

    postPlayerMessage({ event: 'onReady' });
    postPlayerMessage({ event: 'onError', info: errorCode });

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a ready message in the same batch does not hide an error', () => {
    startPlayer();

    act(() => {
      postPlayerMessage({ event: 'onError', info: 100 });
      postPlayerMessage({ event: 'onReady' });
    });

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('a failed video opens externally by its original URL', () => {
    startPlayer();
    postPlayerMessage({ event: 'onError', info: 150 });

    pressButton('Open in app/browser');

    expect(openUrl).toHaveBeenCalledWith(VIDEO_URL);
  });

  test.each(['loadingError', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'the web view event %s is a failure',
    (eventName) => {
      startPlayer();

      emitNativeEvent(eventName);

      expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    },
  );

  test('a player that never becomes ready times out', () => {
    startPlayer();

    act(() => jest.advanceTimersByTime(PLAYER_TIMEOUT_MS));

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  test('a ready player does not time out', () => {
    startPlayer();
    postPlayerMessage({ event: 'onReady' });

    act(() => jest.advanceTimersByTime(PLAYER_TIMEOUT_MS));

    expect(queryWebView()).toBeOnTheScreen();
  });

  test('"Try again" loads the player again', () => {
    startPlayer();
    emitNativeEvent('loadingError');

    pressButton('Try again');

    expect(queryWebView()).toBeOnTheScreen();
  });

  test('a tap while offline names the cause', () => {
    startPlayer({ isOnline: false });

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('navigation in the web view', () => {
  const LOCK_IDENTIFIER = 7;

  function requestNavigation(request) {
    emitNativeEvent('shouldStartLoadWithRequest', { ...request, lockIdentifier: LOCK_IDENTIFIER });
  }

  test('an https subframe loads', () => {
    startPlayer();

    requestNavigation({ url: 'https://www.youtube.com/embed/kY0t0_3dAys', isTopFrame: false });

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, LOCK_IDENTIFIER);
    expect(openUrl).not.toHaveBeenCalled();
  });

  test.each([true, undefined])('a link with isTopFrame %p opens externally', (isTopFrame) => {
    startPlayer();

    requestNavigation({ url: 'https://shop.example/', isTopFrame });

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, LOCK_IDENTIFIER);
    expect(openUrl).toHaveBeenCalledWith('https://shop.example/');
  });

  test('a new window opens externally', () => {
    startPlayer();

    emitNativeEvent('openWindow', { targetUrl: 'https://shop.example/' });

    expect(openUrl).toHaveBeenCalledWith('https://shop.example/');
  });

  test("another app's scheme neither loads nor opens", () => {
    startPlayer();

    requestNavigation({ url: 'market://details?id=app', isTopFrame: true });

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, LOCK_IDENTIFIER);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
    expect(openUrl).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  test('stops when the screen loses focus', () => {
    startPlayer();

    act(() => navigationRef.navigate('Other'));

    expect(queryWebView()).toBeNull();
  });

  test('stops when the app enters the background', () => {
    startPlayer();

    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );

    expect(queryWebView()).toBeNull();
  });
});
