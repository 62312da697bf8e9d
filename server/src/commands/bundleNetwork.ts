import { writeFile } from 'node:fs/promises';
import { buildCatalog, operatorJsonSchema } from '../network';
import { runOnFolder } from './folderCommand';

const BUNDLE = new URL('../../../network/', import.meta.url);

await runOnFolder('network:bundle', async ({ network }) => {
  await writeFile(new URL('catalog.json', BUNDLE), `${JSON.stringify(buildCatalog(network, 'en'))}\n`);
  await writeFile(
    new URL('operator.schema.json', BUNDLE),
    `${JSON.stringify(operatorJsonSchema(), null, 2)}\n`,
  );
  console.log(
    `\nThe app now ships with ${network.operator.en}, version ${network.version} (network/catalog.json).`,
  );
});
