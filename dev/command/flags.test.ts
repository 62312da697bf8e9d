import { expect, test } from 'vitest';
import { BUNDLED_NETWORK_DIR, readFlags } from './flags';

test('without flags, the bundled network runs with the app and the scenario, on loopback', () => {
  expect(readFlags([], '/home')).toEqual({
    networkDir: BUNDLED_NETWORK_DIR,
    calm: false,
    app: true,
    lan: false,
    help: false,
  });
});

test('every flag is read, and folders are taken from where the command was typed', () => {
  const args = '--network ../feeds/a/ --replay=rt --at 2027-01-07T08:14+09:00 --calm --no-app --lan';
  expect(readFlags(args.split(' '), '/home/me')).toEqual({
    networkDir: '/home/feeds/a',
    replayDir: '/home/me/rt',
    at: Date.UTC(2027, 0, 6, 23, 14),
    calm: true,
    app: false,
    lan: true,
    help: false,
  });
});

test.each(['2027-01-06T23:14Z', '2027-01-06T23:14:00.000Z', '2027-01-06T15:14:00-08:00'])(
  '--at takes %s',
  (at) => {
    expect(readFlags(['--at', at], '/').at).toBe(Date.UTC(2027, 0, 6, 23, 14));
  },
);

test.each([
  ['--fast', /Unknown option '--fast'/],
  ['network', /Unexpected argument 'network'/],
  ['--network', /'--network <value>' argument missing/],
  ['--at tomorrow', /--at needs a date, a time and an offset, and "tomorrow"/],
  ['--at 2027-01-07T08:14', /--at needs/],
  ['--at 2027-02-30T08:14+09:00', /--at needs/],
])('%s is refused with the cause and the usage', (args, cause) => {
  const read = () => readFlags(args.split(' '), '/');
  expect(read).toThrow(cause);
  expect(read).toThrow('Usage: npm run dev');
});
