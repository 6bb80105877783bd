export { BrandingScreen as default } from '@/features/branding/components/branding-screen';
