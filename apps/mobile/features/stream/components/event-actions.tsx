import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ActionBar } from '@/features/photos/components/action-bar';
import { BOOK, SECTIONS } from '../sections';

export const EventActions = memo(function EventActions({ eventId }: { eventId: string }): ReactElement {
  const actions = SECTIONS.filter((section) => section !== BOOK).map((section) => ({
    ...section,
    onPress: () => router.push(`/event/${eventId}/${section.path}`),
  }));
  return <ActionBar label="Event" actions={actions} />;
});
