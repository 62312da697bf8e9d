import type { express as english } from '../en/express';

export const express: typeof english = {
  title: '特急空席検索',
  onBoard: '車内設備',
  search: '列車を検索',
  chooseStations: '出発駅と到着駅を選んでください。',
  premiumOnlyDay: 'プレミアム特急のみ',
  window: '{{standard}}までの列車を検索できます。',
  windowWithPremium: '{{standard}}まではすべての特急を、{{premium}}まではプレミアム特急を検索できます。',
  none: {
    title: '特急の運行はありません',
    hint: '{{operator}}には座席指定の列車がありません。列車は乗換案内で調べられます。',
    action: '乗換案内を開く',
  },

  frequent: {
    title: 'よく使う特急',
    used: '{{used}} / {{limit}}件',
    emptyTitle: 'いつもの特急を登録',
    emptyHint: '検索結果で星をタップすると、ここからすぐに再検索できます。',
    searchAgain: '再検索',
    save: '{{train}}をよく使う特急に登録',
    remove: '{{train}}をよく使う特急から削除',
    removed: 'よく使う特急から削除しました',
  },

  results: {
    title: '検索結果',
    departure: '{{day}} {{time}}以降に出発',
    arrival: '{{day}} {{time}}までに到着',
    seatsAsOf: '空席は{{time}}現在',
    premiumOnly: 'この日はプレミアム特急のみ検索できます。その他の特急は{{date}}から検索できます。',
    earlier: '前の列車',
    later: '後の列車',
    empty: '該当する列車はありません。',
    emptyHint: '直通列車のみ表示します。時刻や駅を変えてお試しください。',
    emptyFilteredHint: '車内設備の条件を外してお試しください。',
    clearFilters: '条件を外す',
    changeSearch: '検索条件を変更',
  },

  train: {
    premium: 'プレミアム',
    times: '{{departure}}発、{{arrival}}着',
    leavesOn: '{{date}}に発車',
    crossesSuspension: '運転見合わせ区間を通る列車です',
    watched: '登録済み',
    buy: '購入',
    buySpoken: '{{train}}を購入',
    watch: '通知設定',
    watchSpoken: '{{train}}の通知設定',
  },

  seats: { available: '空席あり', few: '残りわずか', full: '満席', unknown: '予約サイトでご確認ください' },
  seatsSpoken: '空席状況：{{state}}',

  facility: {
    outlet: 'コンセント',
    vending: '自動販売機',
    wifi: 'Wi-Fi',
    cafe: 'カフェ',
    luggage: '荷物置き場',
    accessible: '車いす席',
  },

  setup: {
    title: 'ご購入の前に',
    titleWithoutSite: 'この列車の通知',
    setAgain: '別の列車を購入した場合や特急券を変更した場合は、検索画面から通知を設定し直してください。',
    confirm: '保存して予約サイトへ',
    skip: '通知を設定せずに進む',
    skipWatched: '設定を変更せずに進む',
    full: '登録できる列車は{{limit}}件までです。先に1件削除してください。',
  },
};
