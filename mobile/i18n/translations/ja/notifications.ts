import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: '通知設定',
  settings: '通知設定',
  lead: '路線を選ぶだけ。会員登録は不要です。',
  quietHours: 'おやすみ時間',
  quietHint: '特急のお知らせは届きます',
  start: '開始',
  end: '終了',
  sameTimes: '開始と終了には別の時刻を選んでください。',
  linesChosen: '路線 · {{chosen}}件選択中',
  saved: '通知設定を保存しました',
  savedOffline: '保存しました。オンラインに戻ると反映されます。',
  unsavedTitle: '変更を保存しますか？',
  unsavedText: '保存するまで、変更した内容は反映されません。',
  discard: '変更を破棄する',

  notices: '受信したお知らせ',
  unread: '未読{{unread}}件',
  noNotices: 'お知らせはまだありません',
  noNoticesHint: 'マイ路線や登録した特急のお知らせがここに届きます。',
};
