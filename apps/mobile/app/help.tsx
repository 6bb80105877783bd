export { HelpScreen as default } from '@/features/me/components/help-screen';
