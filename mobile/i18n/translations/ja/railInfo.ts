import type { railInfo as english } from '../en/railInfo';

export const railInfo: typeof english = {
  title: '鉄道のご利用案内',
  leadTitle: '{{operator}}からのご案内',
  leadText: 'ブラウザで開きます。',
  footnote: 'きっぷは鉄道会社のサイトで購入します。このアプリがお支払い情報を扱うことはありません。',
  emptyTitle: 'ご案内はまだありません',
  emptyHint: '{{operator}}のリンクは掲載されていません。運賃や遅延証明書については駅係員におたずねください。',
};
