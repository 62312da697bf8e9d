import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SetupError } from '../setupError';

async function tryPort(port: number, host?: string): Promise<number> {
  const probe = createServer().listen({ port, host });
  await once(probe, 'listening');
  const bound = (probe.address() as AddressInfo).port;
  await once(probe.close(), 'close');
  return bound;
}

/** The preferred port, or any free one if that is taken. */
export async function freePort(preferred: number): Promise<number> {
  try {
    // Some systems let a port be bound on every address while another program holds it on one.
    for (const host of ['127.0.0.1', 'localhost']) await tryPort(preferred, host);
    return await tryPort(preferred);
  } catch {
    return tryPort(0);
  }
}

/** A home or office network's address goes before those that containers and tunnels add. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const [address] = ['192.168.', '10.', ''].flatMap((prefix) =>
    addresses.filter((each) => each.startsWith(prefix)),
  );
  if (!address) throw new SetupError('--lan needs a local network, and this computer is on none.');
  return address;
}
