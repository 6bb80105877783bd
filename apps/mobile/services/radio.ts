import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe asks Google, and says nothing about whether our server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function hasNetwork(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}

export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
