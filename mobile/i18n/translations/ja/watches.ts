import type { watches as english } from '../en/watches';

export const watches: typeof english = {
  title: '登録した特急',
  next: '次に乗る特急',
  offline: 'オフライン · 変更は接続後に送信',
  footnote: '登録だけでは特急券は予約されません。\n終了した列車は{{days}}日後に削除されます。',
  empty: {
    title: '登録した特急はありません',
    hint: '特急を検索して「購入」をタップすると、乗車前や運休時のお知らせを設定できます。',
    action: '列車を検索',
  },

  state: { active: '登録中', cancelled: '運休', reinstated: '運休取り消し', expired: '終了' },
  unlisted: '現在のダイヤにありません',
  unsynced: '送信待ち',
  boarding: '{{day}} {{station}} {{time}}発',
  findAnother: 'ほかの列車を探す',
  editSpoken: '{{train}}の通知を編集',
  deleteSpoken: '{{train}}の登録を削除',
  editTitle: '通知を編集',
  deleteWatch: '登録を削除',
  deleted: '{{train}}の登録を削除しました',

  cancelNotice: {
    label: '運休になったら知らせる',
    hint: '運休の取り消しも通知します',
    on: '運休のお知らせ オン',
    off: '運休のお知らせ オフ',
  },

  reminder: {
    label: '乗車前に知らせる',
    hours: '発車の何時間前',
    minutes: '発車の何分前',
    hourUnit: '時間',
    minuteUnit: '分前',
    due: '{{when}}にお知らせ',
    before: '{{duration}}前',
    today: '今日 {{time}}',
    tomorrow: '明日 {{time}}',
    onDate: '{{date}} {{time}}',
    none: '乗車前のお知らせ なし',
    passed: 'お知らせの時刻を過ぎています。',
  },

  exactAlarms: {
    title: '時間どおりに受け取るには',
    text: 'Noribaに「アラームとリマインダー」を許可しないと、乗車前のお知らせが遅れることがあります。',
    later: 'あとで',
  },
};
