export { StreamScreen as default } from '@/features/stream/components/stream-screen';
