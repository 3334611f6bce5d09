export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this app was built');
  return new URL(serverUrl).origin;
}
