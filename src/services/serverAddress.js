import Constants from 'expo-constants';

/**
 * The server's address, or null when a release build has no `https://` one. In development the server is taken to be on
 * the computer that serves the app to Expo Go.
 */
export function serverAddress() {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  if (!__DEV__) return configured?.startsWith('https://') ? configured : null;
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return configured ?? `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
}
