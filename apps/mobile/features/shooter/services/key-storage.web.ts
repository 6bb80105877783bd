export { default as keyStorage } from '@react-native-async-storage/async-storage';
