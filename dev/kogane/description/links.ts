import type { LinkKind, Localized } from '@noriba/contract';

const SITE = 'https://www.kogane.example';
const TICKETS = 'https://tickets.kogane.example';

export const RESERVATION_URL = `${TICKETS}/reserve?train={trainNo}&date={date}&from={dep}&to={arr}&lang={lang}`;

export const LINKS: { id: string; kind: LinkKind; name: Localized; description: Localized; url: string }[] = [
  {
    id: 'delay-certificate',
    kind: 'delayCertificate',
    name: { en: 'Delay certificate', ja: '遅延証明書' },
    description: {
      en: 'Proof of a delay for work or school',
      ja: '勤務先や学校に提出する証明書を発行できます',
    },
    url: `${SITE}/delay-certificate`,
  },
  {
    id: 'reservation',
    kind: 'reservation',
    name: { en: 'Online reservation', ja: '特急券のインターネット予約' },
    description: {
      en: 'Buy or change express tickets',
      ja: '特急券の購入・変更・払いもどし',
    },
    url: `${TICKETS}/reserve`,
  },
  {
    id: 'fares',
    kind: 'fares',
    name: { en: 'Fares and passes', ja: '運賃・定期券' },
    description: { en: 'Tickets, commuter and day passes', ja: 'きっぷ、定期券、おトクな一日乗車券' },
    url: `${SITE}/fares`,
  },
  {
    id: 'lost-property',
    kind: 'lostProperty',
    name: { en: 'Lost property', ja: 'お忘れ物' },
    description: {
      en: 'Left on a train or at a station',
      ja: '車内や駅でのお忘れ物のお問い合わせ',
    },
    url: `${SITE}/lost-property`,
  },
  {
    id: 'accessibility',
    kind: 'accessibility',
    name: { en: 'Accessible travel', ja: 'バリアフリー情報' },
    description: {
      en: 'Step-free routes and boarding help',
      ja: 'エレベーター、段差のない経路、乗降のお手伝い',
    },
    url: `${SITE}/accessibility`,
  },
  {
    id: 'contact',
    kind: 'contact',
    name: { en: 'Contact us', ja: 'お問い合わせ' },
    description: {
      en: 'Customer centre, 8:00 to 21:00',
      ja: 'お客さまセンター（8:00〜21:00）',
    },
    url: `${SITE}/contact`,
  },
];
