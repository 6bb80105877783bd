import '../global.css';

export { RootLayout as default } from '@/components/layout/root-layout';
export { CrashScreen as ErrorBoundary } from '@/components/layout/crash-screen';
