export { GuestScreen as default } from '@/features/guest/components/guest-screen';
