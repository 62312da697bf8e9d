import type { system as english } from '../en/system';

export const system: typeof english = {
  show: '表示',
  notSaved: '変更をこの端末に保存できませんでした。空き容量を確保してから、アプリを開き直してください。',
  channels: {
    lines: '運行情報',
    watches: '特急の運休',
    reminders: '乗車前リマインダー',
  },
  reminder: {
    title: '乗車前のお知らせ：{{train}}',
    body: '時刻表では{{time}}発です。お出かけの前に運行情報をご確認ください。',
    bodyFrom: '時刻表では{{station}} {{time}}発です。お出かけの前に運行情報をご確認ください。',
  },
};
