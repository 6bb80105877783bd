import { router } from 'expo-router';
import { useEffect } from 'react';
import { notifier } from '@/services/notifier';

export function useNotificationTaps(): void {
  useEffect(() => notifier.onOpen((eventId) => router.navigate(`/event/${eventId}`)), []);
}
