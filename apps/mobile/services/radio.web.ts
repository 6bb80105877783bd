export async function hasNetwork(): Promise<boolean> {
  return navigator.onLine;
}

export function onNetworkChange(listener: () => void): () => void {
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, listener));
  return () => events.forEach((name) => window.removeEventListener(name, listener));
}
