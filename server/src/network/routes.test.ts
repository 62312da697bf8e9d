import { expect, onTestFinished, test } from 'vitest';
import { smallNetwork } from '../../../test/support/gtfs';
import { startTestServer } from '../../../test/support/server';
import { buildCatalog } from '.';

test('L2: GET /network sends the catalog only to an app that has another version', async () => {
  const network = await smallNetwork();
  const server = await startTestServer({ network });
  onTestFinished(() => server.close());
  const askWith = (version: string) =>
    server.get('/network', { 'accept-language': 'ja', 'if-none-match': `W/"${version}"` });

  expect((await askWith('older')).body).toEqual(buildCatalog(network, 'ja'));
  expect((await askWith(network.version)).status).toBe(304);
});
