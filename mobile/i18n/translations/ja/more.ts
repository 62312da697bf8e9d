import type { more as english } from '../en/more';

export const more: typeof english = {
  travel: 'おでかけ',
  mine: '通知',
  app: 'ご案内と設定',
  positions: '列車走行位置',
  seats: '特急空席検索',
  planner: '乗換案内',
  detour: 'う回ルート検索',
  timetable: '時刻表',
  stations: '駅を探す',
  watches: '登録した特急',
  railInfo: '鉄道のご利用案内',
  language: '言語',
  about: 'このアプリについて',

  version: 'バージョン {{version}}',
  tagline: '{{operator}}の無料公式アプリ',
  privacyTitle: 'プライバシー',
  privacy:
    '会員登録はありません。お知らせを届けるため、ランダムな端末識別子と、言語・選んだ路線・おやすみ時間・登録した特急をサーバーに保存します。いずれも個人とは結び付かず、氏名・位置情報・IPアドレスは保存しません。',
  chargesTitle: '通信料',
  charges: 'アプリは無料です。通信料はお客さまのご負担となります。',
  accuracyTitle: '時刻と列車位置',
  accuracy: '表示は実際の運行と異なる場合があります。駅では案内表示や放送をご確認ください。',
  deleteData: 'データを削除する',
  deleteTitle: 'データを削除しますか？',
  deleteText:
    '選んだ路線、登録した特急、お気に入り、お知らせを、この端末とサーバーから削除します。通知とリマインダーは届かなくなります。元に戻すことはできません。',
  deleted: 'データを削除しました',
  deletedOffline: '端末から削除しました。サーバーのデータはオンラインに戻ると削除されます。',
};
