import { MAX_WATCHES, type ExpressTrain } from '@noriba/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { saveWatch } from '@/services/actions/watches';
import { FakeServer } from './fakeServer/FakeServer';
import { at, expressTrains } from './fakeServer/fixtures';
import { launch } from './support/launch';
import { after, renderApp } from './support/renderApp';

const SEARCH = { dep: 'kogane', arr: 'yunomori-onsen', at: at('09:00'), by: 'departure', facilities: [] };

const press = (label: string | RegExp) => after(() => fireEvent.press(screen.getByLabelText(label)));

beforeEach(() => void jest.mocked(Linking.openURL).mockClear());

async function openResults(train: Partial<ExpressTrain>, { server = new FakeServer(), parts = {} } = {}) {
  server.intercept = ({ path }, usualReply) =>
    path === '/express' ? [200, [{ ...expressTrains[0], ...train }]] : usualReply();
  const { navigation } = await renderApp({ server, parts });
  await after(() => navigation.navigate('ExpressResults', SEARCH));
  return server;
}

/** An earlier launch, in which the rider watched Minamo 15 at 10:05. */
async function watchEarlier(reminderOffsetMin: number | null = null) {
  const { server, device, perform, quit } = await launch();
  await perform(saveWatch(expressTrains[2], { cancelNotice: false, reminderOffsetMin }));
  quit();
  return { server, device, watch: [...server.device.watches.values()][0] };
}

test('E5: unknown seats are never guessed', async () => {
  await openResults({ seatState: null, seatsAsOf: null });
  expect(screen.getByLabelText(/Minamo 11.*Seats: Check on the reservation site/)).toBeOnTheScreen();
  expect(screen.queryByText(/Seats as of/)).toBeNull();
});

test('without a reservation site a train can still be watched', async () => {
  const server = await openResults({ reservationUrl: null });
  await press('Watch Minamo 11');
  await press('Save');
  await press('Allow');
  expect(screen.getByText('In my watches')).toBeOnTheScreen();
  expect(server.device.watches.size).toBe(1);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('at the limit of watches the sheet names it, and still leads to the reservation site', async () => {
  const { server, watch } = await watchEarlier();
  for (let more = 1; more < MAX_WATCHES; more++) {
    server.device.watches.set(`${more}`, { ...watch, id: `${more}`, trainNo: `${more}` });
  }
  await openResults({}, { server });
  await press('Buy Minamo 11');
  await press('Save and open reservation site');
  expect(screen.getByText('You can watch up to 50 trains; remove one first.')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();

  await press('Continue without notices');
  expect(Linking.openURL).toHaveBeenCalledWith(expressTrains[0].reservationUrl);
});

test('where exact alarms need a setting, the first reminder leads to it, once', async () => {
  const { server, device } = await watchEarlier();
  const openExactAlarmSettings = jest.fn();
  await openResults({}, { server, parts: { device: { ...device, openExactAlarmSettings } } });
  expect(screen.queryByText('Get reminders on time')).toBeNull();

  await press('Buy Minamo 11');
  await press('Remind me before boarding');
  await press('Save and open reservation site');
  await press('Open settings');
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Get reminders on time')).toBeNull();
});

test('a reminder that has already come does not block a change to the cancellation notice', async () => {
  const { server, watch } = await watchEarlier(60);
  server.now = Date.parse(at('09:30'));
  const { navigation } = await renderApp({ server });
  await after(() => navigation.navigate('Watches'));
  await press('Edit Minamo 15');
  await press(/^Tell me if it is cancelled/);
  await press('Save');
  expect(server.device.watches.get(watch.id)).toMatchObject({ cancelNotice: true, reminderOffsetMin: 60 });
});

test('a watched train that a new timetable has dropped says so, and leads to others', async () => {
  const { server, watch } = await watchEarlier();
  watch.unlisted = true;
  const { navigation } = await renderApp({ server });
  await after(() => navigation.navigate('Watches'));
  expect(screen.getByLabelText(/^Minamo 15, No longer in the timetable, Today 10:05/)).toBeOnTheScreen();
  await press('Find another train');
  expect(screen.getByText(/^Today from 10:05/)).toBeOnTheScreen();
});
