// Routes and stop ids near the campuses, December 2025. Source: 臺北市公共運輸處, under the Open
// Government Data License 1.0. They apply until the daily stop and route feeds have loaded.

type RouteRow = [
  id: number,
  zh: string,
  en: string,
  originZh: string,
  originEn: string,
  terminusZh: string,
  terminusEn: string,
];
type StopRow = [id: number, routeId: number, direction: '0' | '1'];

// prettier-ignore
const ROUTE_ROWS: RouteRow[] = [
  [810, '敦化幹線', 'Dunhua Metro Bus', '麟光新村', 'Linguang New Village', '榮總', 'Veterans General Hospital'],
  [10282, '663', '663', '新莊', 'Xinzhuang', '國父紀念館', 'National Dr. SYS Memorial Hall'],
  [10283, '235', '235', '新莊', 'Xinzhuang', '國父紀念館', 'Dr. Sun Yat-sen Memorial Hall'],
  [10326, '648', '648', '錦繡山莊', 'Jinxiu Moubtaion Villa', '臺北車站', 'Taipei Main Sta.'],
  [10333, '644', '644', '青潭', 'Qingtan', '博愛路', 'Boai Rd.'],
  [10461, '645', '645', '舊莊', 'Jiuzhuang', '捷運石牌站', 'MRT Shipai Sta.'],
  [10462, '645副', '645Sub', '中華科技大學', 'China University of Science and Tec.', '捷運石牌站', 'MRT Shipai Sta.'],
  [10711, '羅斯福路幹線', 'Roosevelt Rd. Metro Bus', '捷運動物園站', 'MRT Taipei Zoo Sta.', '臺北車站', 'Taipei Main Sta.'],
  [10712, '251', '251', '深坑', 'Shenkeng', '臺北車站', 'Taipei Main Sta.'],
  [10726, '18', '18', '萬華', 'Wanhua', '捷運麟光站', 'MRT Linguang Sta.'],
  [10746, '252', '252', '富德', 'Fude', '臺北車站', 'Taipei Main Sta.'],
  [10748, '295', '295', '富德', 'Fude', '臺北車站', 'Taipei Main Sta.'],
  [10811, '685', '685', '麟光新村', 'Linguang New Village', '天母', 'Tianmu'],
  [10861, '630', '630', '東園', 'Dongyuan', '東湖', 'Donghu'],
  [10862, '38', '38', '環南市場', 'Huannan Market', '大安國宅', 'Daan Public Housing'],
  [10961, '262', '262', '宏國德霖科技大學', 'Hungkuo DeLin University of Technology', '民生社區', 'Mingsheng Community'],
  [10962, '262區', '262Shuttle', '中和', 'Zhonghe', '民生社區', 'Mingsheng Community'],
  [11212, '204', '204', '東園', 'Dongyuan', '麥帥新城', 'MacArthur New Village'],
  [11241, '662', '662', '三重', 'Sanchong', '一女中', 'Taipei First Girls High School'],
  [11815, '606', '606', '萬芳社區', 'Wanfang Community', '榮總', 'Veterans General Hospital'],
  [11861, '5', '5', '中和', 'Zhonghe', '行天宮', 'Xingtiangong'],
  [15191, '660', '660', '深坑', 'Shenkeng', '圓環', 'Taipei Circle'],
  [15314, '203', '203', '汐止社后', 'Xizhi Shehou', '天母', 'Tianmu'],
  [15352, '268', '268', '大直', 'Dazhi', '天母', 'Tianmu'],
  [15372, '206', '206', '天母', 'Tianmu', '中華路', 'Zhonghua Rd.'],
  [15391, '279', '279', '天母', 'Tianmu', '內湖焚化廠', 'Neihu Incinerator'],
  [15521, '227', '227', '三重', 'Sanchong', '永和', 'Zhonghe'],
  [15531, '紅12', 'R12', '天文科學館', 'Astronomical Museum', '捷運石牌站', 'MRT Shipai Sta.'],
  [15541, '紅15', 'R15', '天母', 'Tianmu', '社子', 'Shezi'],
  [15546, '280', '280', '天母', 'Tianmu', '公館', 'Gongguan'],
  [15554, '304重慶', '304Chongqing N.', '故宮博物院', 'National Palace Museum', '永和', 'Yonghe'],
  [15581, '616', '616', '泰山', 'Taishan', '天母', 'Tianmu'],
  [15657, '280直', '280Express', '天母', 'Tianmu', '公館', 'Gongguan'],
  [15731, '市民小巴11', 'M11', '士東路', 'Shidong Rd.', '天母圓環', 'Tianmu Circle'],
  [15735, '602', '602', '天母', 'Tianmu', '北投', 'Beitou'],
  [17908, '市民小巴16', 'M16', '天母', 'Tianmu', '捷運芝山站', 'MRT Zhishan Sta.'],
  [18039, '通勤9', 'CB9', '惇敘商工', 'Dunxu High School of Industry & Commerce', '蘆洲', 'Luzhou'],
  [18057, '295副', '295Sub', '富德', 'Fude', '臺北車站', 'Taipei Main Sta.'],
];

// prettier-ignore
const STOP_ROWS_BY_POLE: Record<number, StopRow[]> = {
  1878: [
    [14633, 10333, '0'], [20139, 15191, '0'], [37924, 10746, '0'],
  ],
  1912: [
    [11482, 11861, '1'], [14642, 10333, '1'], [17252, 10711, '1'], [17369, 10712, '1'],
    [18238, 11212, '1'], [18542, 10283, '0'], [20955, 10282, '0'], [23669, 10861, '1'],
    [27092, 11241, '0'],
  ],
  6713: [
    [11430, 11861, '0'], [12966, 15521, '1'], [17050, 10726, '1'], [17238, 10711, '0'],
    [17361, 10712, '0'], [18286, 11212, '0'], [18636, 10283, '1'], [21002, 10282, '1'],
    [23574, 10861, '0'], [27139, 11241, '1'], [35546, 10326, '0'], [38086, 10748, '0'],
    [202769, 18057, '0'],
  ],
  1976: [
    [40593, 10961, '1'], [40720, 10962, '1'], [45427, 15554, '0'],
  ],
  1165603392: [
    [39755, 10862, '0'], [142275, 10746, '1'], [148845, 15191, '1'],
  ],
  3950: [
    [11221, 15531, '0'], [12530, 10811, '0'], [12785, 15314, '0'], [13236, 15391, '1'],
    [13529, 15581, '0'], [18169, 810, '0'], [21768, 10461, '0'], [21899, 10462, '0'],
    [28297, 15352, '0'], [56880, 11815, '0'], [57304, 15735, '0'], [195933, 17908, '1'],
  ],
  3951: [
    [11255, 15531, '1'], [12541, 10811, '1'], [12796, 15314, '1'], [13086, 15391, '0'],
    [13550, 15581, '1'], [18189, 810, '1'], [21782, 10461, '1'], [21913, 10462, '1'],
    [28301, 15352, '1'], [43458, 11815, '1'], [57376, 15735, '1'], [195921, 17908, '0'],
  ],
  4994: [
    [57012, 15731, '0'],
  ],
  587: [
    [57051, 15731, '1'],
  ],
  949: [
    [13247, 15546, '0'], [15221, 15541, '0'], [16392, 15372, '0'], [18409, 15657, '0'],
    [57298, 15735, '0'], [201610, 18039, '0'],
  ],
  1165604847: [
    [13342, 15546, '1'], [15295, 15541, '1'], [16512, 15372, '1'], [18539, 15657, '1'],
    [57382, 15735, '1'],
  ],
};

export const knownRoutes = ROUTE_ROWS.map(
  ([Id, nameZh, nameEn, departureZh, departureEn, destinationZh, destinationEn]) => ({
    Id,
    nameZh,
    nameEn,
    departureZh,
    departureEn,
    destinationZh,
    destinationEn,
  }),
);

export const knownStops = Object.entries(STOP_ROWS_BY_POLE).flatMap(([poleId, rows]) =>
  rows.map(([Id, routeId, goBack]) => ({ Id, routeId, goBack, stopLocationId: Number(poleId) })),
);
