export { default as tabStorage } from '@react-native-async-storage/async-storage';
