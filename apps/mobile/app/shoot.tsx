export { ShooterScreen as default } from '@/features/shooter/components/shooter-screen';
