import type { Language } from '@noriba/contract';
import type { FastifyRequest } from 'fastify';
import type { Feature } from '../feature';

export interface Device {
  /** The row's key, which other tables refer to. It never leaves the server. */
  id: number;
  language: Language;
}

export interface Devices extends Feature {
  /** The caller's device, or a 401. It also counts a write against the device's rate limit. */
  authenticate(request: FastifyRequest): Promise<Device>;
  find(installId: string): Promise<Device | undefined>;
  /** Calls that are made together share one scan of the devices. */
  subscriberCount(lineIds: readonly string[]): Promise<number>;
}
