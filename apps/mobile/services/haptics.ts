import * as Haptics from 'expo-haptics';

const quietly = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  tap: (): void => quietly(Haptics.selectionAsync()),
  success: (): void => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: (): void => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
