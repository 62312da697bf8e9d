import type { LinePlan } from './types';

/** Kogane lies on a bay. The main line runs east to the cape, with the mountains to its north. */
export const KOGANE_LINES: LinePlan[] = [
  {
    id: 'main',
    code: 'A',
    name: { en: 'Kogane Main Line', ja: '黄金本線' },
    color: '#C62839',
    stations: `Kogane 黄金 ** @0,0; Kajimachi 鍛冶町; Tenjinbashi 天神橋 +; Yanagihara 柳原; Wakamiya 若宮;
      Sakuradai 桜台 ** @12,1; Fujigaoka 藤ヶ丘; Kusunoki 楠 +; Nishi-Takamine 西高峰; Takamine 高峰 ** @23,2;
      Higashi-Takamine 東高峰; Ishiduka 石塚; Oonohara 大野原 * @31,2; Kasahara 笠原; Mizuho 瑞穂;
      Yawatamachi 八幡町 +; Sekiguchi 関口; Kunisawa 国沢 ** @44,3; Tamagaki 玉垣; Ichinomiya 一ノ宮 +;
      Nogami 野上; Shinden 新田; Nakagawara 中川原 ** @58,2; Kushibe 櫛部; Akebono 曙 +; Toyohara 豊原;
      Kamiyama 神山; Matsuzaki 松崎 ** @72,-4; Higashi-Matsuzaki 東松崎; Isobe 磯辺; Shirasagi 白鷺 * @80,-9;
      Funakoshi 船越; Amagase 天ヶ瀬; Uguisuhama 鶯浜 ** @88,-15; Shioya 塩屋; Kamishima 神島 +;
      Oginohama 荻ノ浜; Misaki 美崎 ** @98,-23`,
  },
  {
    id: 'minato',
    code: 'B',
    name: { en: 'Minato Line', ja: 'みなと線' },
    color: '#1565C0',
    stations: `kogane; Uoichiba 魚市場; Hinode 日の出 +; Asahibashi 旭橋; Shiomi 汐見 ** @-2,-9; Nagahama 長浜;
      Tsukiura 月浦 * @-5,-13; Kamomedai かもめ台; Hamadera 浜寺; Chidori 千鳥 * @-11,-17; Irifune 入船;
      Akarenga 赤れんが +; Kaigandoori 海岸通; Minato-Chuuou みなと中央 ** @-19,-23`,
  },
  {
    id: 'takamine',
    code: 'C',
    name: { en: 'Takamine Line', ja: '高峰線' },
    color: '#12805C',
    stations: `takamine; Kita-Takamine 北高峰; Sugawara 菅原; Kawabe 川辺 * @21,8; Tsurumaki 鶴巻; Iwakura 岩倉;
      Kashiwagi 柏木 * @20,15; Hirasawa 平沢; Ushikubo 牛久保; Takino'ue 滝ノ上 +; Sugidaira 杉平; Kurokawa 黒川;
      Ochiai 落合; Shirakaba 白樺 * @18,33`,
  },
  {
    id: 'yunomori',
    code: 'D',
    name: { en: 'Yunomori Line', ja: '湯の森線' },
    color: '#7B3FB5',
    stations: `nakagawara; Kita-Nakagawara 北中川原; Kuwabara 桑原; Chayamachi 茶屋町 +; Hinata 日向;
      Momoyama 桃山; Shiroshita 城下 ** @68,15; Kitanoshou 北ノ庄; Ayukawa 鮎川; Mitsumata 三ツ又 *;
      Narusawa 鳴沢; Iwato 岩戸; Kajikazawa 鰍沢 ** @80,27; Sarubashi 猿橋; Shiraito 白糸 +; Hotarudani 蛍谷;
      Yunomoriguchi 湯の森口; Yunomori Onsen 湯の森温泉 ** @92,38`,
  },
  {
    id: 'shiomi',
    code: 'E',
    name: { en: 'Shiomi Line', ja: '汐見線' },
    color: '#B45309',
    stations: `shiomi; Minami-Shiomi 南汐見; Shinkai 新開; Suzaki 洲崎 +; Ashihara 芦原; Kaiduka 貝塚;
      Matsubara 松原 + @6,-19; Amihama 網浜; Sunayama 砂山 +; Okitsu 沖津; Shiokaze 潮風; Iso'ura 磯浦 + @14,-25`,
  },
  {
    id: 'aoba',
    code: 'F',
    name: { en: 'Aoba Line', ja: '青葉線' },
    color: '#0E7490',
    stations: `kogane; Kita-Kogane 北黄金; Kotobukichou 寿町; Keyakidai けやき台 * @-4,6; Umegaoka 梅ヶ丘;
      Midorino 緑野; Hibarino ひばり野 ** @-9,11; Tsutsujigaoka つつじヶ丘; Sasahara 笹原; Kurinoki 栗ノ木 +;
      Nanakuni 七国; Morinosato 森の里 * @-17,19; Takeno'uchi 竹ノ内; Higashi-Aoba 東青葉; Aoba 青葉 ** @-23,24`,
  },
  {
    id: 'sakura',
    code: 'G',
    name: { en: 'Sakura Line', ja: 'さくら線' },
    color: '#B0247A',
    stations: `sakuradai; Minami-Sakuradai 南桜台; Hanazono 花園 + @12.5,-3.5; Yayoi 弥生; Kasumigaoka 霞ヶ丘;
      Yoshinochou 吉野町; Sakuradutsumi 桜堤 + @14,-11; Harumachi 春町; Nanohana 菜の花; Komatsu 小松;
      Yaehama 八重浜 + @18,-19`,
  },
  {
    id: 'kawabe',
    code: 'H',
    name: { en: 'Kawabe Line', ja: '川辺線' },
    color: '#4D6B12',
    stations: `kawabe; Higashi-Kawabe 東川辺; Watashiba 渡場; Nakasu 中洲 +; Yanase 柳瀬; Minakami 水上;
      Futase 二瀬 + @34,12; Shimizu 清水; Tsutsumi 堤; Kawai 河合 +; Kita-Kunisawa 北国沢; kunisawa`,
  },
  {
    id: 'airport',
    code: 'J',
    name: { en: 'Airport Line', ja: '空港線' },
    color: '#0277BD',
    stations: `tsukiura; Minami-Tsukiura 南月浦; Hagoromo 羽衣; Tenjijou-mae 展示場前 * @-4,-20; Okinosu 沖ノ洲;
      Soramichou 空見町; Kogane-Kuukou 黄金空港 ** @-3,-29`,
  },
  {
    id: 'miyako',
    code: 'K',
    name: { en: 'Miyako Line', ja: '都線' },
    color: '#8E2447',
    stations: `kogane; Nishi-Kogane 西黄金; Daikuchou 大工町; Imaike 今池 +; Furuichi 古市; Wakaba 若葉 ** @-12,-3;
      Takasago 高砂; Kokubu 国分 +; Rengeji 蓮華寺; Sekiya 関屋; Nijou 二上 * @-24,-4; Tsukiyama 築山; Masuga 真菅;
      Yagihara 八木原 ** @-33,-2; Miminari 耳成; Daifuku 大福; Asakura 朝倉 * @-41,0; Hatsuse 初瀬;
      Hagiwara 萩原 +; Sanbonmatsu 三本松; Suzaku 朱雀; Miyako-Ooji 都大路 ** @-55,3`,
  },
  {
    id: 'jingu',
    code: 'L',
    name: { en: 'Jingū Line', ja: '神宮線' },
    color: '#C2410C',
    stations: `matsuzaki; Minami-Matsuzaki 南松崎; Myoujou 明星; Obata 小幡; Miyamachi 宮町 + @69,-13;
      Toriimae 鳥居前; Kagura 神楽; Sakakibara 榊原; Monzenchou 門前町; Hinomiya-Jinguu 日ノ宮神宮 + @66,-22`,
  },
  {
    id: 'momiji',
    code: 'M',
    name: { en: 'Momiji Line', ja: 'もみじ線' },
    color: '#A63A1E',
    stations: `aoba; Nishi-Aoba 西青葉; Kaminoda 上野田; Akasaka 赤坂 +; Tochimoto 栃本; Shikanodai 鹿ノ台;
      Nishikigawa 錦川 ** @-33,36; Ootaki 大滝; Tatsuta 竜田 +; Ogura 小倉; Kaedebashi 楓橋; Momijidani 紅葉谷 ** @-38,47`,
  },
  {
    id: 'kohan',
    code: 'N',
    name: { en: 'Kohan Line', ja: '湖畔線' },
    color: '#00796B',
    stations: `yagihara; Ninokuchi 新ノ口; Kasanui 笠縫; Tawara 田原 +; Iwami 石見; Yoshihara 葦原;
      Mizu'umiguchi 湖口 + @-36,12; Katata 片田; Ukimidou 浮御堂 +; Hakuchou 白鳥; Takeshima 竹島; Kagamiko 鏡湖 + @-42,21`,
  },
  {
    id: 'gakuen',
    code: 'P',
    name: { en: 'Gakuen Line', ja: '学園線' },
    color: '#3949AB',
    stations: `hibarino; Bunkyouchou 文教町; Koudai-mae 工大前 +; Ichoudai いちょう台; Hikarigaoka 光ヶ丘;
      Kenkyuujo-mae 研究所前 + @-3,20; Nozomino のぞみ野; Manabino 学び野; Gakuen-Toshi 学園都市 + @1,26`,
  },
  {
    id: 'wakaba',
    code: 'Q',
    name: { en: 'Wakaba Line', ja: '若葉線' },
    color: '#2E7D32',
    stations: `wakaba; Minami-Wakaba 南若葉; Sumiyoshi 住吉; Kyougijou-mae 競技場前 + @-14,-9; Tomioka 富岡;
      Ebisuchou 恵比須町; Kita-Chidori 北千鳥; chidori`,
  },
  {
    id: 'shirahama',
    code: 'R',
    name: { en: 'Shirahama Line', ja: '白浜線' },
    color: '#00838F',
    stations: `kunisawa; Kunisawa-Honmachi 国沢本町; Uenodai 上野台; Agui 阿久井 +; Mikan'yama みかん山; Narawa 成和;
      Taketoyo 竹豊 * @46,-12; Fukiage 吹上; Noma 野間; Utsumi 内海 +; Kojima 小島; Shirahama 白浜 * @44,-25`,
  },
  {
    id: 'kogen',
    code: 'S',
    name: { en: 'Kōgen Line', ja: '高原線' },
    color: '#546E7A',
    stations: `shirakaba; Karamatsu 唐松; Makiba 牧場; Kirigamine 霧ヶ峰; Utsukushino 美し野 + @22,43; Suzuran 鈴蘭;
      Kazakoshi 風越 +; Kumonodaira 雲ノ平; Tenmondai-shita 天文台下; Hoshino-Kougen 星野高原 + @29,52`,
  },
  {
    id: 'inaho',
    code: 'T',
    name: { en: 'Inaho Line', ja: 'いなほ線' },
    color: '#8A6D00',
    stations: `onohara; Minami-Oonohara 南大野原; Yoneda 米田; Sanae 早苗; Toyoake 豊秋 + @31,-7; Fukuchi 福地;
      Mizuguruma 水車; Kamiyokosuka 上横須賀; Kira 吉良 +; Inahama 稲浜 + @29,-19`,
  },
  {
    id: 'shiroyama',
    code: 'U',
    name: { en: 'Shiroyama Line', ja: '城山線' },
    color: '#6D4C41',
    stations: `shiroshita; Ootemon 大手門; Bukeyashiki 武家屋敷; Teramachi 寺町; Shiroyama-Kouen 城山公園 + @61,20;
      Babasaki 馬場先; Takajou 鷹匠; Kamado 窯戸; Sarayama 皿山; Sueno 陶野 + @53,26`,
  },
  {
    id: 'rinko',
    code: 'V',
    name: { en: 'Rinkō Line', ja: '臨港線' },
    color: '#37474F',
    positions: false,
    stations: `minato-chuo; Zeikan-mae 税関前; Oosanbashi 大桟橋; Zousenjo-mae 造船所前; Nishi-Futou 西埠頭 @-26,-26`,
  },
  {
    id: 'todai',
    code: 'W',
    name: { en: 'Tōdai Line', ja: '灯台線' },
    color: '#1E5A96',
    positions: false,
    stations: `misaki; Misaki-Gyokou 美崎漁港; Ashikajima 海鹿島; Kimigahama 君ヶ浜; Misaki-Toudai 美崎灯台 @103,-29`,
  },
  {
    id: 'kannon',
    code: 'X',
    name: { en: 'Kannon Line', ja: '観音線' },
    color: '#7A4E8C',
    positions: false,
    stations: `nijo; Taima 当麻; Hattorigawa 服部川; Sandouguchi 参道口; Iwaya-Kannon 岩屋観音 @-27,-12`,
  },
  {
    id: 'okuyu',
    code: 'Y',
    name: { en: 'Okuyu Line', ja: '奥湯線' },
    color: '#9C4A5E',
    positions: false,
    stations: `yunomori-onsen; Yumoto 湯元; Kuronagi 黒薙; Tsuribashi 吊橋; Kanetsuri 鐘釣; Okuyu 奥湯 @96,48`,
  },
];
