import type { top as english } from '../en/top';

export const top: typeof english = {
  updated: '{{time}} 更新',
  zoneNote: '時刻はすべて鉄道の現地時間です（現在 {{time}}）。',
  firstRun: {
    title: '運行情報をいち早く',
    text: 'いつもの路線が止まったら、すぐにお知らせします。会員登録は不要です。',
    action: '路線を選ぶ',
  },
  boards: '次の列車',
  editBoards: 'お気に入りの発車標を編集',
  noBoards: {
    text: 'いつもの駅の発車標をトップに表示できます。',
    action: '駅を登録する',
  },
};
