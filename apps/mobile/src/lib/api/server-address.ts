import Constants from 'expo-constants';

/** A release build is told the address; under `npm run phone` the API is beside the dev server. */
export function serverAddress(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const devServer = Constants.expoConfig?.hostUri;
  if (!devServer) throw new Error('This app was built without EXPO_PUBLIC_API_URL');
  return `http://${new URL(`http://${devServer}`).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
