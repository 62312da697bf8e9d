import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { HOUR_MS, LANGUAGES, type GatewayBatch } from '@noriba/contract';
import { Counter } from 'prom-client';
import { devicesOnChannels, releaseChannels } from '../../devices';
import type { Core } from '../../feature';
import { chunksOf } from '../chunks';
import { noticeOf } from '../entry';
import { prepareFindEntry } from '../log';
import { findRecipients } from '../recipients';
import type { GatewayClient } from './client';
import type { Parcel } from './parcels';

const CHANNELS_PER_BATCH = 1000;
const OUT_OF_DATE_MS = 6 * HOUR_MS;

export interface Courier {
  /** Gives what is left to try again. A late parcel is dropped if it is superseded or out of date. */
  deliver(parcel: Parcel, isLate: boolean): Promise<Parcel | null>;
  /** Why the gateway turned the latest batch away, or null if it took it. */
  failure(): string | null;
}

export function createCourier(core: Core, gateway: GatewayClient, mayPost: () => boolean): Courier {
  const { db, clock, network, log, metrics } = core;
  const channels = new Counter({
    name: 'noriba_gateway_channels_total',
    help: 'Channel ids posted to the push gateway',
    labelNames: ['outcome'],
    registers: [metrics],
  });
  const findEntry = prepareFindEntry(db);
  let failure: string | null = null;
  let previousYield = Promise.resolve();

  async function post(batch: GatewayBatch): Promise<boolean> {
    if (!mayPost()) return false;
    const answer = await gateway.post(batch);
    if (!answer.accepted) {
      if (answer.reason !== failure) log.warn({ reason: answer.reason }, 'The push gateway refused a batch');
      failure = answer.reason;
      channels.inc({ outcome: 'refused' }, batch.channelIds.length);
      return false;
    }
    failure = null;
    channels.inc({ outcome: 'accepted' }, batch.channelIds.length - answer.gone.length);
    if (answer.gone.length > 0) {
      channels.inc({ outcome: 'gone' }, answer.gone.length);
      // No reason to post the batch again: the gateway will name these channels with the next notice too.
      await releaseChannels(db, answer.gone).catch((err) =>
        log.warn({ err }, 'Could not drop dead channels'),
      );
    }
    return true;
  }

  return {
    async deliver(parcel, isLate): Promise<Parcel | null> {
      const found = await findEntry(parcel.noticeId);
      if (!found) return null;
      const { entry, isSuperseded } = found;
      if (isLate && (isSuperseded || clock.now() - entry.createdAt.getTime() > OUT_OF_DATE_MS)) return null;

      const recipients = await findRecipients(db, entry, parcel.among, 'push_channel_id');
      const batches = LANGUAGES.flatMap((language) => {
        const notice = noticeOf(entry, language, network.calendar);
        if (!notice) return [];
        return chunksOf(recipients[language], CHANNELS_PER_BATCH).map((channelIds) => ({
          notice,
          channelIds,
        }));
      });
      // Posts one job's batches per event loop iteration, so that HTTP requests are served in between.
      previousYield = previousYield.then(() => yieldToEventLoop());
      await previousYield;
      const accepted = await Promise.all(batches.map(post));

      const refused = batches.filter((_, index) => !accepted[index]);
      if (refused.length === 0) return null;
      if (refused.length === batches.length) return parcel;
      const channelIds = refused.flatMap((batch) => batch.channelIds);
      return { ...parcel, among: await devicesOnChannels(db, channelIds) };
    },
    failure: () => failure,
  };
}
