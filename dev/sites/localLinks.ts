import type { Network } from '@noriba/server/network';

/** The network with its links led to the stand-in sites. The new version makes the app fetch them. */
export function withLocalLinks(network: Network, standInUrl: string): Network {
  const { links, express, version } = network;
  if (links.length === 0 && !express.reservationUrl) return network;
  const train = 'train={trainNo}&date={date}&from={dep}&to={arr}&lang={lang}';
  return {
    ...network,
    version: `${version}@${new URL(standInUrl).host}`,
    links: links.map((link) => ({ ...link, url: `${standInUrl}/sites/info/${encodeURIComponent(link.id)}` })),
    express: { ...express, reservationUrl: express.reservationUrl && `${standInUrl}/sites/reserve?${train}` },
  };
}
