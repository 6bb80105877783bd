export { ScreenStack as default } from '@/components/layout/screen-stack';
