import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

/** A token that the keystore can no longer decrypt is none, and the learner plays on until they sign in again. */
export const readToken = () => SecureStore.getItemAsync(KEY).catch(() => null);

export const saveToken = (token) => SecureStore.setItemAsync(KEY, token);

export const forgetToken = () => SecureStore.deleteItemAsync(KEY);
