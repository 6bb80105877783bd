export { EventsScreen as default } from '@/features/events/components/events-screen';
