import { inEachLanguage } from '@noriba/contract';
import { catalogSchema } from '@noriba/contract/schemas';
import { languageOf, prepareJson, sendPrepared, type Api } from '../http';
import { buildCatalog } from './catalog';
import type { Network } from './types';

export function catalogRoutes(api: Api, network: Network): void {
  // The version is the ETag, so that an app can ask about the catalog that it was shipped with.
  const etag = `W/"${network.version}"`;
  const catalogs = inEachLanguage((language) => ({ ...prepareJson(buildCatalog(network, language)), etag }));
  api.get(
    '/network',
    { schema: { summary: 'Lines, stations, service types and links', response: { 200: catalogSchema } } },
    (request, reply) => sendPrepared(request, reply, catalogs[languageOf(request)]),
  );
}
