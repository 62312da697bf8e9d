import type { Language } from '@noriba/contract';
import { dateOfDay, type Network } from '../network';
import type { Train } from './types';

/** Also escapes the quote and brackets that `encodeURIComponent` leaves alone. */
function encodeStrictly(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** The reservation site's page for a ride on a limited express. Null for any other train. */
export function reservationUrl(
  network: Network,
  { run, day, calls }: Train,
  fromCall: number,
  toCall: number,
  language: Language,
): string | null {
  const template = network.express.reservationUrl;
  if (!template || !run.express) return null;
  const values: Record<string, string> = {
    trainNo: run.key,
    date: dateOfDay(day),
    dep: calls[fromCall].station.id,
    arr: calls[toCall].station.id,
    lang: language,
  };
  return template.replace(/\{(trainNo|date|dep|arr|lang)\}/g, (_, name: string) =>
    encodeStrictly(values[name]),
  );
}
