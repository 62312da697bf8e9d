import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { catalogSchema } from '@noriba/contract/schemas';
import { expect, test } from 'vitest';
import { smallNetworkFiles, writeNetwork } from '../../../test/support/gtfs';
import { buildCatalog, loadNetwork, operatorJsonSchema } from '../network';

const bundled = path.join(import.meta.dirname, '../../../network');
const readBundled = (file: string) => JSON.parse(readFileSync(path.join(bundled, file), 'utf8'));

function checkWithRow(table: string, row: string) {
  const files = smallNetworkFiles();
  files.feeds['metro.zip'][table] += row;
  const dir = writeNetwork(files);
  const script = path.join(import.meta.dirname, 'checkNetwork.ts');
  const result = spawnSync(process.execPath, ['--import', 'tsx', script, dir], { encoding: 'utf8' });
  rmSync(dir, { recursive: true });
  return result;
}

test('network:check shows progress, what riders will get, and what was set aside', () => {
  const { status, stdout, stderr } = checkWithRow('routes.txt', 'boat,Boat,4');
  expect(status).toBe(0);
  expect(stderr).toContain('Reading rail.zip/stop_times.txt');
  expect(stdout).toMatch(
    /Timetable +2027-01-01 to 2027-12-31, Asia\/Tokyo\n +Lines +3, 2 with train positions/,
  );
  expect(stdout).toMatch(/Stations +12, 4 with departure boards/);
  expect(stdout).toContain('Aurora (premium), Festival (special), Gull, Swift');
  expect(stdout).toContain('metro.zip/routes.txt, line 3: the route is neither rail nor bus');
});

test('network:check exits with 1, and the file, line and cause, for a feed that cannot be used', () => {
  const { status, stderr } = checkWithRow('stops.txt', 'x,X,north,139');
  expect(status).toBe(1);
  expect(stderr.trim().split('\n').at(-1)).toMatch(/^metro.zip\/stops.txt, line 5: stop_lat is "north"/);
});

test('the bundled catalog matches the contract and the bundled network (else run network:bundle)', async () => {
  expect(catalogSchema.parse(readBundled('catalog.json'))).toEqual(
    buildCatalog(await loadNetwork(bundled), 'en'),
  );
});

test('operator.schema.json is current (else run network:bundle)', () => {
  expect(readBundled('operator.schema.json')).toEqual(JSON.parse(JSON.stringify(operatorJsonSchema())));
});
