export const CAN_CHOOSE_SERVER = false;

export function serverUrl(): string {
  return window.location.origin;
}

export async function loadServerUrl(): Promise<void> {}

export async function saveServerUrl(): Promise<void> {}
