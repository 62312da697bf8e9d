import type { CompanyPlan } from './types';

/** The metro and the Nagisa Railway flank the main line, so each gives a way round Sakuradai–Takamine. */
export const PARTNERS: CompanyPlan[] = [
  {
    id: 'metro',
    name: { en: 'Kogane Metro', ja: '黄金メトロ' },
    role: 'partner',
    routeType: 1,
    lines: [
      {
        id: 'tozai',
        code: 'MT',
        name: { en: 'Metro Tōzai Line', ja: 'メトロ東西線' },
        color: '#0E7490',
        stations: `Nishi-Kouen 西公園 @-7,2; Bijutsukan-mae 美術館前; Kenchou-mae 県庁前; Kogane 黄金 @kogane:0.05,0.12;
        Shiyakusho-mae 市役所前 @2,1.4; Sakaemachi 栄町; Higashiyama 東山 @7,2.2; Doubutsuen-mae 動物園前;
        Sakura-Kouen 桜公園 @sakuradai:0,0.35; Hoshigaoka 星ヶ丘; Issha 一社; Hongou 本郷; Nishi-Kawabe 西川辺;
        Kawabe 川辺 @kawabe:-0.05,0.03`,
      },
    ],
    services: [{ type: 'local', path: 'tozai', perHour: [8, 12], minutes: [1, 3] }],
  },
  {
    id: 'nagisa',
    name: { en: 'Nagisa Railway', ja: 'なぎさ鉄道' },
    role: 'partner',
    routeType: 2,
    lines: [
      {
        id: 'nagisa',
        code: 'NG',
        name: { en: 'Nagisa Railway', ja: 'なぎさ鉄道線' },
        color: '#2563A8',
        stations: `Nagisa-Shiomi なぎさ汐見 @shiomi:0.2,0.05; Shiohama 塩浜; Tsurigane 釣鐘; Maehama 前浜; Benten 弁天;
        Hanazono 花園 @hanazono:0.07,0; Suwanomori 諏訪ノ森; Takashi 高師; Kyarabashi 伽羅橋;
        Takamine-Honmachi 高峰本町 @takamine:0.1,-0.26; Izumi 和泉; Tarui 樽井; Hakotsukuri 箱作;
        Nagisa-Kaigan なぎさ海岸 @24,-12`,
      },
    ],
    services: [{ type: 'local', path: 'nagisa', perHour: [5, 6], minutes: [0, 4] }],
  },
  {
    id: 'yamabiko',
    name: { en: 'Yamabiko Electric Railway', ja: 'やまびこ電鉄' },
    role: 'partner',
    routeType: 2,
    lines: [
      {
        id: 'satoyama',
        code: 'YS',
        name: { en: 'Yamabiko Satoyama Line', ja: 'やまびこ電鉄里山線' },
        color: '#5B7F1B',
        stations: `Shin-Kunisawa 新国沢 @kunisawa:0.25,0.2; Kitakata 北方; Oizumi 生泉; Nanawa 七和; Anou 穴生;
        Sohara 楚原; Umedoi 梅戸井; Misato 三里; Nyuugawa 丹生川; Shin-Shiroshita 新城下 @shiroshita:-0.1,-0.2`,
      },
    ],
    services: [{ type: 'local', path: 'satoyama', perHour: [3, 4], minutes: [6, 10] }],
  },
  {
    id: 'bayside',
    name: { en: 'Kogane Bay Transit', ja: '黄金湾岸交通' },
    role: 'partner',
    routeType: 2,
    lines: [
      {
        id: 'wangan',
        code: 'BW',
        name: { en: 'Bay Wangan Line', ja: '湾岸線' },
        color: '#5E35B1',
        stations: `Kogane-Minamiguchi 黄金南口 @kogane:-0.2,-0.22; Sasashima 笹島; Komoto 小本; Arako 荒子 @-6,-7;
        Nakajima 中島; Shin-Chidori 新千鳥 @chidori:-0.2,0.2; Inaei 稲永; Suizokukan-mae 水族館前 @-17,-19;
        Minato-Sanbashi みなと桟橋 @minato-chuo:-0.15,0.2`,
      },
    ],
    services: [{ type: 'local', path: 'wangan', perHour: [4, 6], minutes: [2, 5] }],
  },
];
