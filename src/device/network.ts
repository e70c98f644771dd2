/** Tells whether there is a network, now and at each change, until the result is called. */
export async function watchNetwork(listener: (connected: boolean) => void): Promise<() => void> {
  // Loaded only here, so that nothing watches the network for someone who has not opted in.
  const { addEventListener, configure } = await import("@react-native-community/netinfo");
  // Left on, NetInfo tests the connection with a request every minute.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(state => listener(state.isConnected === true));
}
