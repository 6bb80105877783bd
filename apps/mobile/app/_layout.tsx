import '../global.css';

export { RootLayout as default } from '@/components/layout/root-layout';
