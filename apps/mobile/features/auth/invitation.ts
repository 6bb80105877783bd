import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'invitation';

/** Kept on the device, because signing up with a provider leaves the page. */
export const keepInvitation = (token: string): Promise<void> => AsyncStorage.setItem(KEY, token);

export const keptInvitation = async (): Promise<string | undefined> => (await AsyncStorage.getItem(KEY)) ?? undefined;
