import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo probes a third-party address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Assumed until the first event. Work that starts on a wrong assumption counts as interrupted.
  let state = { isConnected: true, type: 'unknown' };

  return {
    isOnline: () => state.isConnected !== false,
    getConnectionType: () => state.type,

    subscribe(listener) {
      return NetInfo.addEventListener((nextState) => {
        state = nextState;
        listener();
      });
    },
  };
}
