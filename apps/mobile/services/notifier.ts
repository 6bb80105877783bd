import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { NOTICE_TEXTS, type Notifier } from './notifier-types';

const CHANNEL = 'shoot';

export const notifier: Notifier = {
  async register() {
    // Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Camera, uploads and finished work',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const current = await Notifications.getPermissionsAsync();
    // Not by `status`: Android 13 reports `denied` before it has ever asked.
    if (current.granted || !current.canAskAgain) return current.granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async notify(kind, payload) {
    if (AppState.currentState === 'active') return;
    await Notifications.scheduleNotificationAsync({
      // A later notice of the same kind replaces the earlier one.
      identifier: `${kind}:${payload.eventId}`,
      content: { ...NOTICE_TEXTS[kind](payload), sound: true, data: { eventId: payload.eventId } },
      trigger: { channelId: CHANNEL },
    }).catch(() => {});
  },

  onOpen(listener) {
    function open(tap: Notifications.NotificationResponse | null): void {
      const eventId = tap?.notification.request.content.data?.eventId;
      if (typeof eventId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(eventId);
    }
    // The tap that started the app came before anyone listened.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
