import { expect, test } from 'vitest';
import { networkOf } from '../../../../test/support/gtfs';
import { jst, startRailway, type Railway } from '../../../../test/support/railway';

const parkToRiver = { lineId: 'main', state: 'partial', fromStationId: 'park', toStationId: 'river' };
const signalFault = {
  sections: [parkToRiver],
  cause: { en: 'Signal fault', ja: '信号故障' },
  occurredAt: jst('07:52'),
};

/** Gives the latest notice's title and body in English, then in Japanese. */
async function listen(railway: Railway) {
  const riders = [await railway.subscriber(['main'], 'en'), await railway.subscriber(['main'], 'ja')];
  return async () => {
    const latest = await Promise.all(riders.map(async (rider) => (await rider.notices()).at(-1)!));
    return latest.flatMap(({ title, body }) => [title, body]);
  };
}

test("N1: a notice names the line, its state, the section, and the date and time, in the device's language", async () => {
  const railway = await startRailway();
  const latest = await listen(railway);

  await railway.putIncident('signal', signalFault);
  expect(await latest()).toEqual([
    'Main Line: Partly suspended',
    'Service is suspended between Park and River. Since 7 Jan at 7:52. Resumption time undetermined. Cause: Signal fault',
    '【一部運転見合わせ】本線',
    '公園～川原間で運転を見合わせています。1月7日 7:52頃発生。運転再開の時刻は未定です。原因：信号故障',
  ]);

  await railway.putIncident('signal', {
    ...signalFault,
    resumeEstimate: jst('09:00'),
    altLines: ['bay', 'valley'],
  });
  expect(await latest()).toEqual([
    'Main Line: Partly suspended (update)',
    expect.stringContaining(
      'Expected to resume about 9:00. Alternative transport: Bay Line and Valley Line.',
    ),
    '【一部運転見合わせ】本線（続報）',
    expect.stringContaining('運転再開は9:00頃を見込んでいます。湾岸線・渓谷線への振替輸送を実施しています。'),
  ]);

  await railway.putIncident('signal', { ...signalFault, resumeEstimate: jst('05:00', 8) });
  expect((await latest()).join()).toMatch(/resume on 8 Jan at about 5:00.*運転再開は1月8日 5:00頃/);

  await railway.moveTo(jst('09:04'));
  await railway.resolve('signal');
  expect(await latest()).toEqual([
    'Main Line: Back to normal',
    'The suspension between Park and River was lifted on 7 Jan at 9:04. Trains are running normally.',
    '【平常運転】本線',
    '1月7日 9:04に公園～川原間の運転見合わせを解除しました。現在は平常どおり運転しています。',
  ]);
});

test('N1: a notice on several lines says what holds for each', async () => {
  const railway = await startRailway();
  const latest = await listen(railway);
  const states = { main: 'suspended', bay: 'delayed', valley: 'delayed' };
  const sections = Object.entries(states).map(([lineId, state]) => ({ lineId, state }));
  await railway.putIncident('storm', { ...signalFault, sections });
  expect(await latest()).toEqual([
    'Main Line: Suspended',
    expect.stringContaining(
      'Main Line: Service is suspended on the whole line. Bay Line and Valley Line: Trains are delayed.',
    ),
    '【運転見合わせ】本線',
    expect.stringContaining(
      '本線は、全線で運転を見合わせています。湾岸線・渓谷線は、列車に遅れが出ています。',
    ),
  ]);
});

test.each([false, true])(
  'N2: an all-clear never says "normal" while another incident is open (mistaken: %s)',
  async (mistaken) => {
    const railway = await startRailway();
    const latest = await listen(railway);
    await railway.putIncident('signal', signalFault);
    await railway.putIncident('crowd', {
      sections: [{ lineId: 'main', state: 'delayed' }],
      cause: 'Crowding',
    });
    const { revisions } = await railway.resolve('signal', { mistaken });

    const text = (await latest()).join();
    expect(text).toMatch(/Main Line: still delayed.*本線では、別の原因による遅延が続いています/);
    expect(text).not.toMatch(/normal|平常/i);
    expect(/Correction.*in error.*訂正/.test(text)).toBe(mistaken);
    expect(revisions.at(-1).kind).toBe(mistaken ? 'withdrawn' : 'ended');
  },
);

test('a station named like markup stays text in a notice', async () => {
  const name = `<script>&"'`;
  const trips = [{ id: 't', route: 'main', calls: 'park 9:00, river 9:05' }];
  const railway = await startRailway({
    network: await networkOf({ trips, stops: { park: { stop_name: name } } }),
  });
  const latest = await listen(railway);
  await railway.putIncident('signal', { ...signalFault, cause: `$& {0} ${name}` });
  const [, english, , japanese] = await latest();
  expect(english).toContain(`between ${name} and River.`);
  expect(english).toContain(`Cause: $& {0} ${name}`);
  expect(japanese).toContain(`${name}～River間`);
});
