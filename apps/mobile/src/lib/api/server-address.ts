/** A release build is told the address, and `npm run phone` tells a development build. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('This app was built without EXPO_PUBLIC_API_URL');
  return address;
}
