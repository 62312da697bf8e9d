import { findStations } from './stationFinder';

const stations = [
  ['Higashi-Ōmiya', '東大宮', 'ひがしおおみや'],
  ['Naomiya', '直宮', 'なおみや'],
  ['Ōmiya-Kōen', '大宮公園', 'おおみやこうえん'],
  ['Ōmiya', '大宮', 'おおみや'],
  ['Minato-Chūō', 'みなと中央', 'みなとちゅうおう'],
  ['Fujigaoka', '藤ヶ丘', 'ふじがおか'],
  ['Gojō', '五条', 'ごじょう'],
  ['Kojō', '古城', 'こじょう'],
  ['Airport', '空港', 'くうこう'],
  ['Liège-Guillemins', 'Liège-Guillemins', undefined],
].map(([en, ja, kana]) => ({ id: en, names: { en, ja }, kana }));

const find = (query) => findStations(stations, query).map(({ id }) => id);

test.each([
  ['中央', 'Minato-Chūō'],
  ['ちゅうおう', 'Minato-Chūō'],
  ['チュウオウ', 'Minato-Chūō'],
  ['ﾌｼﾞｶﾞｵｶ', 'Fujigaoka'],
  ['ＭＩＮＡＴＯ', 'Minato-Chūō'],
  ['minato chuo', 'Minato-Chūō'],
  ['minatochuuou', 'Minato-Chūō'],
  ['Minato-Chuuoo', 'Minato-Chūō'],
  ['藤ケ丘', 'Fujigaoka'],
  ['藤ヶ丘', 'Fujigaoka'],
  ['kūkō', 'Airport'],
  ['liege', 'Liège-Guillemins'],
])('L1: %s finds %s', (query, id) => {
  expect(find(query)).toEqual([id]);
});

test('L1: voiced and unvoiced kana stay apart', () => {
  expect(find('ごじょう')).toEqual(['Gojō']);
  expect(find('こじょう')).toEqual(['Kojō']);
});

test('the exact name comes first, then names, words and parts that match', () => {
  expect(find('omiya')).toEqual(['Ōmiya', 'Ōmiya-Kōen', 'Higashi-Ōmiya', 'Naomiya']);
});

test('a query is text, never a pattern', () => {
  expect(find('[a-z]+*')).toEqual([]);
});
