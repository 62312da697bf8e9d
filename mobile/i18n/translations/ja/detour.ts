import type { detour as english } from '../en/detour';

export const detour: typeof english = {
  title: 'う回ルート',
  search: 'う回ルートを検索',
  changeStations: '駅を変更',
  hintTitle: '別のルートを探す',
  hint: '出発駅と到着駅を選ぶと、他社線や徒歩を含むルートをご案内します。',
  suspendedNow: '運転見合わせ中の区間',
  avoiding: '運転見合わせ区間を避けたルート',
  byRail: '鉄道と徒歩のルート',
  substitute: '振替輸送',
  substituteLine: '振替輸送の対象路線',
  change: '乗り換え',
  changeAt: '{{station}}',
  diagram: '経路図',
  typicalNote: '所要時間は目安です。最初の列車の待ち時間は含みません。',
  none: 'う回ルートが見つかりません。振替輸送の情報をご確認ください。',
  noneHint: '振替輸送や運転再開の見込みは、運行情報でご案内しています。',
  seeStatus: '運行情報を見る',
};
