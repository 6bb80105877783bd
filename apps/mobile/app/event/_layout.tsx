export { EventLayout as default } from '@/features/stream/components/event-layout';
