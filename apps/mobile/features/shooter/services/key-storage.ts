export { keychain as keyStorage } from '@/services/keychain';
