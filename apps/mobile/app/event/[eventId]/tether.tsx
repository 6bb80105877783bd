export { TetherScreen as default } from '@/features/tether/components/tether-screen';
