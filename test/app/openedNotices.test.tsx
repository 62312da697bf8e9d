import { fireEvent, screen } from '@testing-library/react-native';
import { saveWatch } from '@/services/actions/watches';
import { BackendPushChannel } from '@/services/phone/BackendPushChannel';
import { createSystemTray } from '@/services/phone/systemTray';
import { FakeServer } from './fakeServer/FakeServer';
import { expressTrains } from './fakeServer/fixtures';
import { system, tapNotification } from './support/os/notifications';
import { after, renderApp } from './support/renderApp';

const SECTION = {
  lineId: 'main',
  state: 'partial',
  fromStationId: 'sakuradai',
  toStationId: 'takamine',
} as const;

const press = (label: string | RegExp) => after(() => fireEvent.press(screen.getByLabelText(label)));

function expectStatusDetail() {
  for (const text of ['Affected section', 'Sakuradai', 'Takamine', 'Signal fault']) {
    expect(screen.getAllByText(text, { includeHiddenElements: true })).not.toEqual([]);
  }
  expect(screen.getByText('Service status')).toBeOnTheScreen();
}

test('a disruption on a chosen line is notified, and "Show" opens Status Detail with the section', async () => {
  const { server } = await renderApp();
  await press(/Pick your lines/);
  await press(/^Kogane Main Line/);
  await press('Save');
  await press('Allow');

  await after(() => server.injectDisruption({ lineId: 'minato', state: 'suspended' }));
  expect(screen.queryByTestId('notification')).toBeNull();
  await after(() => server.injectDisruption(SECTION));
  expect(screen.getByTestId('notification')).toHaveTextContent(/Kogane Main Line/);

  await press('Show');
  expectStatusDetail();
});

test('N6: a tap that launches the app lands on Status Detail, and Back leads to Top', async () => {
  const server = new FakeServer();
  const notice = server.injectDisruption(SECTION);
  const tray = createSystemTray();
  system.status = 'granted';
  await tray.setLanguage('en');
  await tray.show(notice);
  tapNotification(notice.collapseKey);

  await renderApp({ server, parts: { tray, push: new BackendPushChannel(server.createLiveFeed()) } });
  expectStatusDetail();

  await press('Back');
  expect(screen.queryByText('Service status')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Top', selected: true })).toBeOnTheScreen();
});

test('E10: the notices of a cancellation and a reinstatement each open the watch in its new state', async () => {
  const { server, store } = await renderApp();
  await after(() =>
    store.dispatch(saveWatch(expressTrains[0], { cancelNotice: true, reminderOffsetMin: null })),
  );
  await press('Allow');

  await after(() => server.injectCancellation('1011'));
  await press('Show');
  expect(screen.getByText('Find another train')).toBeOnTheScreen();

  await after(() => server.injectReinstatement('1011'));
  await press('Show');
  expect(screen.getByText('Reinstated')).toBeOnTheScreen();
});
