import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { systemEndpoints } from "@waymark/contract/system";

/** "Online" means that our own server answers. Returns the unsubscribe function. */
export function watchNetwork(apiUrl: string): () => void {
  // By default NetInfo probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: apiUrl + systemEndpoints.checkHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    useNativeReachability: false,
  });
  // NetInfo replaces the library's own source of network events.
  onlineManager.setEventListener(() => undefined);
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    // Null means that a probe is in flight.
    else if (typeof isInternetReachable === "boolean") onlineManager.setOnline(isInternetReachable);
  });
}

/** A refetch pauses when the connection drops, so this also resolves once the app is offline. */
export function waitForRefetch(refetch: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const stopWaiting = () => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) stopWaiting();
    });
    void refetch.finally(stopWaiting);
  });
}

export function probeNetwork(): void {
  void NetInfo.refresh();
}
