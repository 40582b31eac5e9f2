import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The app's one AsyncStorage database. It is not encrypted: tokens belong in the keychain. */
export const appStorage = createAsyncStorage('teeyori');
