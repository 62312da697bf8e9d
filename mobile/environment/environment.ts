/** The server's address, which Expo writes into the bundle when it is built. */
export function readApiUrl(): string {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!/^https?:\/\/[^/]/.test(address)) {
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, such as https://api.example.com");
  }
  return address.replace(/\/+$/, '');
}
