import type { CompanyPlan, LinePlan, ServicePlan } from './types';

const BUS_HOURS = Array.from({ length: 17 }, (_, index) => 6 + index);

function busCompany(
  company: Pick<CompanyPlan, 'id' | 'name'>,
  color: string,
  perHour: ServicePlan['perHour'],
  routes: Omit<LinePlan, 'color'>[],
): CompanyPlan {
  return {
    ...company,
    role: 'bus',
    routeType: 3,
    lines: routes.map((route) => ({ ...route, color })),
    services: routes.map(({ id }, index) => ({
      type: 'bus',
      path: id,
      perHour,
      minutes: [2 + 3 * index, 9 - 2 * index],
      hours: [BUS_HOURS, BUS_HOURS],
    })),
  };
}

export const BUS_COMPANIES: CompanyPlan[] = [
  busCompany(
    { id: 'citybus', name: { en: 'Kogane City Bus', ja: '黄金市バス' } },
    '#2E7D32',
    [3, 5],
    [
      {
        id: 'hospital',
        code: '11',
        name: { en: 'City Hospital Route', ja: '市民病院線' },
        stations: `Kogane-Ekimae 黄金駅前 @kogane:0.09,-0.05; Ginzadoori 銀座通; Gofukuchou 呉服町; Chuuou-Yuubinkyoku 中央郵便局;
        Saibansho-mae 裁判所前; Joushi-Kouen 城址公園; Kon'yachou 紺屋町; Chuuou-Toshokan 中央図書館; Kitashinchi 北新地;
        Kogane-Koukou-mae 黄金高校前; Izumichou 泉町; Hokenjo-mae 保健所前; Aoichou 葵町; Shimin-Byouin 市民病院 @2,6.5`,
      },
      {
        id: 'canal',
        code: '12',
        name: { en: 'Canal Route', ja: '運河線' },
        stations: `kogane-ekimae; Ton'yamachi 問屋町; Zaimokuchou 材木町; Saiwaibashi 幸橋; Unga-Kouen 運河公園; Kuramae 蔵前;
        Shimin-Kaikan 市民会館 @2,-4.5; Suehirochou 末広町; Takarachou 宝町; Minami-Shougakkou 南小学校; Horikawa 堀川;
        Shiomi-Jinja 汐見神社; Shiomi-Shoutengai 汐見商店街; Shiomi-Ekimae 汐見駅前 @shiomi:0.07,0.05`,
      },
      {
        id: 'sakuradai',
        code: '21',
        name: { en: 'Sakuradai Estate Route', ja: '桜台団地線' },
        stations: `Sakuradai-Ekimae 桜台駅前 @sakuradai:-0.07,0.04; Sakurazaka 桜坂; Sakuradai-Shougakkou 桜台小学校; Kyuusuitou-mae 給水塔前;
        Danchi-Iriguchi 団地入口; Danchi-Chuuou 団地中央; Shuukaijo-mae 集会所前; Donguri-Kouen どんぐり公園; Miharashidai 見晴台;
        Kita-Chuugakkou 北中学校; Shiratsuchi 白土; Ooike 大池; Reien-mae 霊園前; Shinrin-Kouen 森林公園 @9,8`,
      },
      {
        id: 'takamine',
        code: '31',
        name: { en: 'Takamine University Route', ja: '高峰大学線' },
        stations: `Takamine-Ekimae 高峰駅前 @takamine:0.06,0.06; Takamine-Shisho 高峰支所; Nakamachi 仲町; Shoubousho-mae 消防署前;
        Inarimae 稲荷前; Takamine-Byouin 高峰病院; Higashigaoka 東ヶ丘; Taiikukan-mae 体育館前; Kougyou-Danchi 工業団地;
        Ipponsugi 一本杉; Nougyou-Shikenjou 農業試験場; Gakuseiryou-mae 学生寮前; Takamine-Daigaku 高峰大学 @29,6.5`,
      },
    ],
  ),
  busCompany(
    { id: 'minatobus', name: { en: 'Minato Kōtsū Bus', ja: 'みなと交通バス' } },
    '#1565C0',
    [2, 4],
    [
      {
        id: 'yamate',
        code: 'M1',
        name: { en: 'Yamate Route', ja: '山手町線' },
        stations: `Minato-Chuuou-Ekimae みなと中央駅前 @minato-chuo:0.06,0.05; Motomachi 元町; Chuukagai 中華街; Kyoukai-mae 教会前;
        Ijinkan 異人館; Shiomizaka 潮見坂; Yamatechou 山手町; Jogakuin-mae 女学院前; Bara-en ばら園; Takinoshita 滝ノ下;
        Asahidai 旭台; Negishi 根岸; Minato-Tenboudai みなと展望台 @-24,-18`,
      },
      {
        id: 'kaihin',
        code: 'M2',
        name: { en: 'Seaside Park Route', ja: '海浜公園線' },
        stations: `minato-chuo-ekimae; Bashamichi 馬車道; Kisen-Noriba 汽船のりば; Soukogai 倉庫街; Kaiun-Kaikan 海運会館; Shinminato 新港;
        Kamomebashi かもめ橋; Rinkai-Byouin 臨海病院; Sangyou-Kaikan 産業会館; Uminomori 海の森; Tsuri-Kouen 釣り公園;
        Hamakaze-Danchi 浜風団地; Yakyuujou-mae 野球場前; Kaihin-Kouen 海浜公園 @-12,-26`,
      },
      {
        id: 'tsukiura',
        code: 'M3',
        name: { en: 'Tsukiura–Chidori Route', ja: '月浦千鳥線' },
        stations: `Tsukiura-Ekimae 月浦駅前 @tsukiura:-0.06,-0.05; Tsukimibashi 月見橋; Tsukiura-Gyokou 月浦漁港; Ebisu-Jinja 戎神社; Amiyachou 網屋町;
        Suisan-Koukou 水産高校; Hamanaka 浜中 @-7,-17; Enden-ato 塩田跡; Matsunami 松波; Nishihama 西浜; Chidori-Danchi 千鳥団地;
        Chidori-Kouminkan 千鳥公民館; Chidori-Ekimae 千鳥駅前 @chidori:0.07,-0.04`,
      },
      {
        id: 'isoura',
        code: 'M4',
        name: { en: 'Isoura Coast Route', ja: '磯浦海岸線' },
        stations: `Iso'ura-Ekimae 磯浦駅前 @isoura:0.05,0.05; Iso'ura-Ichiba 磯浦市場; Meotoiwa 夫婦岩; Kaisuiyokujou 海水浴場; Hamayuu-sou はまゆう荘;
        Kujirazaki 鯨崎; Ko'ura 小浦 @17.5,-23; Sazaehama 栄螺浜; Ryuuguu-Jinja 竜宮神社; Shirasu 白洲; Yae-Oohashi 八重大橋;
        Yaehama-Shisho 八重浜支所; Yaehama-Ekimae 八重浜駅前 @yaehama:0.05,-0.06`,
      },
    ],
  ),
  busCompany(
    { id: 'onsenbus', name: { en: 'Yunomori Kankō Bus', ja: '湯の森観光バス' } },
    '#B45309',
    [1, 2],
    [
      {
        id: 'onsengai',
        code: 'Y1',
        name: { en: 'Hot Spring Town Route', ja: '温泉街線' },
        stations: `Yunomori-Onsen-Ekimae 湯の森温泉駅前 @yunomori-onsen:0.05,-0.04; Kankou-Annaijo 観光案内所; Yubatake 湯畑; Ashiyu-Hiroba 足湯広場;
        Ryokangai 旅館街; Yakushidou 薬師堂; Kajikabashi 河鹿橋; Shin'yu 新湯; Kokeshikan こけし館; Jigokudani 地獄谷; Fudoudaki 不動滝;
        Tengu-iwa 天狗岩; Yamabukisou 山吹荘; Yunomori-Sanchouguchi 湯の森山頂口 @99,37`,
      },
      {
        id: 'lake',
        code: 'Y2',
        name: { en: 'Lake Hisui Route', ja: '翡翠湖線' },
        stations: `yunomori-onsen-ekimae; Yunomori-Yakuba 湯の森役場; Onsen-Byouin 温泉病院; Sobadokoro そば処; Wasabida わさび田; Michinoeki 道の駅;
        Ringoen りんご園; Bunabayashi ぶな林; Mikaeritouge 見返峠; Kodama 木霊; Mizubashou-en 水芭蕉園; Kojiri 湖尻;
        Yuuransen-Noriba 遊覧船のりば; Hisuiko 翡翠湖 @86,44`,
      },
      {
        id: 'castle',
        code: 'Y3',
        name: { en: 'Castle Town Route', ja: '城下町線' },
        stations: `Shiroshita-Ekimae 城下駅前 @shiroshita:0.06,0.04; Fudanotsuji 札の辻; Sakagura-doori 酒蔵通り; Honjin-ato 本陣跡; Hatagomachi 旅籠町;
        Kyoudo-Shiryoukan 郷土資料館; Teppouchou 鉄砲町; Sotobori 外堀; Ichiriduka 一里塚; Chabatake 茶畑; Washi-no-Sato 和紙の里;
        Sanmon-mae 山門前; Eishouji 永照寺 @75,13`,
      },
      {
        id: 'gorge',
        code: 'Y4',
        name: { en: 'Kajika Gorge Route', ja: '鰍沢渓谷線' },
        stations: `Kajikazawa-Ekimae 鰍沢駅前 @kajikazawa:-0.05,0.05; Kajikazawa-Shougakkou 鰍沢小学校; Yanaba 簗場; Funatsukiba 舟着場; Tanada 棚田;
        Sumiyaki 炭焼; Byoubuiwa 屏風岩; Hatsudensho-mae 発電所前; Deai 出合; Masuike 鱒池; Nanataki 七滝; Tozanguchi 登山口;
        Kajika-Keikoku 鰍渓谷 @75,33`,
      },
    ],
  ),
];
