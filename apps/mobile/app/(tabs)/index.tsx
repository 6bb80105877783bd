export { EventsScreen as default } from '@/features/home/components/events-screen';
