export { MeScreen as default } from '@/features/me/components/me-screen';
