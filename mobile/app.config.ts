import type { ConfigContext } from 'expo/config';

/** A build without its server's address would install and then never connect, so it is refused here. */
export default function checkedConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (!/^https?:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to your Noriba server's address, such as https://noriba.example.com",
    );
  }
  return config;
}
