import { Linking } from 'react-native';
import { openLink } from '@/services/actions/links';
import { launch } from './support/launch';

const openURL = jest.mocked(Linking.openURL);
beforeEach(() => openURL.mockReset());

test.each([
  [
    'https://tickets.example/reserve?train=1011&to=a%26b',
    'https://tickets.example/reserve?train=1011&to=a%26b',
  ],
  ['HTTPS://tickets.example/?to=湯 100%', 'https://tickets.example/?to=%E6%B9%AF%20100%25'],
  ['http://noriba.test:4000/sites/fares#top', 'http://noriba.test:4000/sites/fares#top'],
])('P4: %s opens in the browser', async (url, opened) => {
  const app = await launch();
  expect(await app.perform(openLink(url))).toBe(true);
  expect(openURL.mock.calls).toEqual([[opened]]);
});

test.each([
  'http://elsewhere.example/',
  'http://noriba.test.elsewhere.example/',
  'http://noriba.test@elsewhere.example/',
  'http://noriba.test:80@elsewhere.example/',
  'http://elsewhere.example/@noriba.test',
  'http://elsewhere.example\\@noriba.test',
  'javascript:alert(1)',
  'tel:110',
  'file:///notes.txt',
  'https://',
  '',
])('P4: "%s" is not opened', async (url) => {
  const app = await launch();
  expect(await app.perform(openLink(url))).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

test('a phone with no browser gives false, not an error', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));
  const app = await launch();
  expect(await app.perform(openLink('https://tickets.example'))).toBe(false);
});
