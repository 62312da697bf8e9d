import { destinationMarks } from './destinationMarks';

function marksFor(...destinations) {
  const hours = [{ hour: 8, departures: destinations.map((destinationId) => ({ destinationId })) }];
  return Object.fromEntries(destinationMarks(hours, (id) => id));
}

test('the commonest destination has no mark, and no two share one', () => {
  expect(marksFor('Takamine', 'Misaki', 'Misaki', 'Takasago')).toEqual({
    Misaki: '',
    Takamine: 'Tak',
    Takasago: 'Taka',
  });
  expect(marksFor('美崎', '美崎', '高峰', '高砂')).toEqual({ 美崎: '', 高峰: '高', 高砂: '高砂' });
  const alike = marksFor(...'ABCDEFG'.split('').map((letter) => `Central ${letter}`));
  expect(new Set(Object.values(alike)).size).toBe(7);
});
