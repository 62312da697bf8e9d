import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadNetwork, NetworkError, type Network, type OperatorFile } from '@noriba/server/network';
import { ANSWERS, type Answers } from './answers';
import { checkBoardAnswer, checkReplayAnswer } from './checkAnswers';
import { READ_CHECKS } from './readChecks';
import { SEARCH_CHECKS } from './searchChecks';
import { serveNetwork, type Served } from './served';

const tally = { passed: 0, failed: 0 };

async function check<T>(title: string, work: () => Promise<T>): Promise<T | undefined> {
  try {
    const result = await work();
    tally.passed++;
    console.log(`ok      ${title}${typeof result === 'string' ? ` (${result})` : ''}`);
    return result;
  } catch (error) {
    tally.failed++;
    console.log(`FAILED  ${title}\n${String((error as Error).message).replace(/^/gm, '          ')}`);
    return undefined;
  }
}

async function foldersIn(dir: string): Promise<string[]> {
  const entries = await readdir(dir, { withFileTypes: true });
  return entries
    .filter((entry) => !entry.isFile() && !entry.name.startsWith('.'))
    .map(({ name }) => name)
    .sort();
}

async function withServer(
  title: string,
  network: Network,
  replayDir: string | null,
  checkAnswers: (served: Served) => Promise<void>,
) {
  const served = await check(`${title}: starts`, () => serveNetwork(network, replayDir));
  if (!served) return;
  for (const [subject, run] of Object.entries({ ...READ_CHECKS, ...SEARCH_CHECKS })) {
    await check(`${title}: ${subject}`, () => run(served));
  }
  await checkAnswers(served);
  await served.close();
}

/** The feed's own folder is left as it is. */
async function loadWith(dir: string, operator: OperatorFile): Promise<Network> {
  const copy = await mkdtemp(path.join(tmpdir(), 'noriba-feed-'));
  try {
    for (const file of await readdir(dir)) {
      if (file.endsWith('.zip')) await cp(path.join(dir, file), path.join(copy, file));
    }
    await writeFile(path.join(copy, 'operator.json'), JSON.stringify(operator));
    return await loadNetwork(copy);
  } finally {
    await rm(copy, { recursive: true, force: true });
  }
}

async function checkFeed(name: string, dir: string, answers: Answers) {
  const { refusal, operator, boards = [], replays = {}, variants = {} } = answers;
  if (refusal) {
    const isExpected = (error: unknown) => error instanceof NetworkError && refusal.test(error.message);
    await check(`${name}: is refused with its cause`, () => assert.rejects(loadNetwork(dir), isExpected));
    return;
  }
  const network = await check(`${name}: loads`, () =>
    operator ? loadWith(dir, operator) : loadNetwork(dir),
  );
  if (!network) return;

  await withServer(name, network, null, async (served) => {
    for (const board of boards) {
      await check(`${name}: the board of ${board.stationId} at ${board.at}`, () =>
        checkBoardAnswer(served, board),
      );
    }
  });
  const replayNames = (await foldersIn(dir)).filter((folder) => folder.startsWith('rt'));
  for (const replay of new Set([...replayNames, ...Object.keys(replays)])) {
    const title = `${name} with ${replay}`;
    await withServer(title, network, path.join(dir, replay), async (served) => {
      if (replays[replay])
        await check(`${title}: the right answers`, () => checkReplayAnswer(served, replays[replay]));
    });
  }
  for (const [variant, itsAnswers] of Object.entries(variants))
    await checkFeed(`${name} ${variant}`, dir, itsAnswers);
}

const feedsDir = process.argv[2];
const names = feedsDir ? await foldersIn(feedsDir).catch(() => []) : [];
if (names.length === 0) {
  console.error('Usage: npm run test:feeds -- DIR\nDIR holds a network folder for each feed.');
  process.exit(2);
}
for (const name of names) await checkFeed(name, path.join(feedsDir, name), ANSWERS[name] ?? {});
console.log(`\n${tally.passed} passed, ${tally.failed} failed`);
process.exitCode = tally.failed > 0 ? 1 : 0;
