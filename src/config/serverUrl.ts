/** The server's origin. Expo writes the setting into the bundle when it is built. */
export function readServerUrl() {
  const setting = String(process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim();
  const origin = /^(https?:\/\/[^\s/?#]+)\/*$/i.exec(setting)?.[1];
  if (origin) return origin.toLowerCase();
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL is ${setting ? `"${setting}"` : 'missing'}. Set it to the server's address, such as https://chatpace.example.com, and build again.`,
  );
}
