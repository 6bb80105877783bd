import { NOTICE_TEXTS, type Notifier } from './notifier-types';

// Browsers offer notifications to secure pages only.
const isOffered = (): boolean => window.isSecureContext && 'Notification' in window;

const listeners = new Set<(eventId: string) => void>();

export const notifier: Notifier = {
  async register() {
    return isOffered() && (await Notification.requestPermission()) === 'granted';
  },

  async notify(kind, payload) {
    if (!document.hidden || !isOffered() || Notification.permission !== 'granted') return;
    const { title, body } = NOTICE_TEXTS[kind](payload);
    try {
      new Notification(title, { body, tag: `${kind}:${payload.eventId}` }).onclick = () => {
        window.focus();
        listeners.forEach((listener) => listener(payload.eventId));
      };
    } catch {
      // Chrome on Android allows them from a service worker only.
    }
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
