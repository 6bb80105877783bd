export { SignInScreen as default } from '@/features/auth/components/sign-in-screen';
