import type { FoodPlace, OpeningPeriod } from '@nextbell/contract/campus/food';
import {
  placesData,
  type EnterpriseNetwork,
  type PlacesData,
} from '@nextbell/contract/campus/places';
import { SCHOOL_URL } from '../environment';

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [...WEEKDAYS, 6, 7];

/** `ranges` is a space-separated list such as `11:00-14:00 17:00-20:00`. */
function parseHours(ranges: string, weekdays = EVERY_DAY): OpeningPeriod[] {
  return ranges
    .split(' ')
    .map(range => ({ weekdays, opensAt: range.slice(0, 5), closesAt: range.slice(6) }));
}

const FOOD_ROWS = [
  [
    'A',
    '範例學生餐廳',
    'Example Canteen',
    'rice',
    1,
    25.0368,
    121.5134,
    parseHours('07:30-14:00 16:30-19:00', WEEKDAYS),
    'excellent',
  ],
  [
    'A',
    '範例早餐店',
    'Example Breakfast Bar',
    'fastFood',
    1,
    25.0349,
    121.5142,
    parseHours('06:00-10:15'),
    'good',
  ],
  [
    'A',
    '範例咖啡',
    'Example Coffee',
    'drinks',
    2,
    25.0352,
    121.5115,
    parseHours('08:00-21:00'),
    null,
  ],
  [
    'A',
    '範例宵夜麵攤',
    'Example Night Noodles',
    'noodles',
    1,
    25.0338,
    121.5128,
    parseHours('18:00-02:00', WEEKDAYS),
    null,
  ],
  [
    'A',
    '範例蔬食',
    'Example Greens',
    'vegetarian',
    2,
    25.0382,
    121.5158,
    parseHours('11:00-14:00 17:00-20:00'),
    'excellent',
  ],
  [
    'A',
    '範例便利商店',
    'Example Corner Shop',
    'other',
    1,
    25.0388,
    121.5112,
    parseHours('00:00-00:00'),
    null,
  ],
  [
    'A',
    '範例火鍋',
    'Example Hot Pot',
    'hotPot',
    3,
    25.0329,
    121.5159,
    parseHours('11:30-22:30'),
    'excellent',
  ],
  [
    'B',
    '範例運動員餐廳',
    'Example Athletes’ Canteen',
    'rice',
    1,
    25.1157,
    121.5361,
    parseHours('06:30-19:30'),
    'excellent',
  ],
  [
    'B',
    '範例烘焙坊',
    'Example Bakery',
    'bakery',
    2,
    25.1171,
    121.5338,
    parseHours('07:00-20:00'),
    'good',
  ],
  [
    'B',
    '範例餐酒館',
    'Example Bistro',
    'international',
    4,
    25.1129,
    121.5352,
    parseHours('17:30-01:00'),
    null,
  ],
] as const;

const foodPlaces = FOOD_ROWS.map(
  ([campusId, zh, en, category, priceLevel, lat, lng, hours, hygieneGrade], index): FoodPlace => ({
    id: `example-${index}`,
    name: { zh, en },
    campusId,
    address: `範例路${index + 1}號`,
    position: { lat, lng },
    category,
    priceLevel,
    hours,
    hygieneGrade,
  }),
);

const campusNetwork: EnterpriseNetwork = {
  ssid: 'Example-Campus',
  eapMethod: 'peap',
  innerMethod: 'mschapv2',
  realm: null,
  usesSisPassword: true,
  serverName: 'radius.example.edu',
  // Self-signed for "Example Campus CA". Its private key was discarded.
  caCertificate:
    'MIIBkDCCATWgAwIBAgIUcVg7dHX3QbBBC1rBSoRY/6vMM8EwCgYIKoZIzj0EAwIwHDEaMBgGA1UEAwwRRXhhbXBsZSBDYW1wdXMgQ0EwIBcNMjcwMTA4MjEzNTA0WhgPMjA3NjEyMjYyMTM1MDRaMBwxGjAYBgNVBAMMEUV4YW1wbGUgQ2FtcHVzIENBMFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAEmOjSWhjeEQu54zdAviidl9E6p5UEQiejnS2Ms3rTvGXXlso4S0/7+LdAWkVZIIigQfgjJ7EVuAVAb3hKoBJjkaNTMFEwHQYDVR0OBBYEFC+kg9zUGFh4XTPuC9QKe5Nk7tIxMB8GA1UdIwQYMBaAFC+kg9zUGFh4XTPuC9QKe5Nk7tIxMA8GA1UdEwEB/wQFMAMBAf8wCgYIKoZIzj0EAwIDSQAwRgIhAOSfWHsDjR8lpiSct6I54tz9HCMWAUInE+WDfa/0CCDpAiEA0cSkGbBeQ+ftSSMipo+ReYAaVSf0brcJy9wOKr14OPk=',
};

export const devPlacesData: PlacesData = {
  ...placesData,
  switchboards: { A: '02-0000-1000', B: '02-0000-2000' },
  offices: [
    ...placesData.offices,
    {
      id: 'example-registrar',
      name: { zh: '範例註冊組', en: 'Example registrar' },
      description: { zh: '成績單、學生證', en: 'Transcripts and student cards' },
      campusId: 'A',
      room: 'T102',
      extension: '0001',
      email: 'registrar@example.edu',
    },
    {
      id: 'example-health',
      name: { zh: '範例健康中心', en: 'Example health centre' },
      campusId: 'B',
      room: 'C101',
      extension: '0002',
    },
  ],
  emergencyLines: [
    ...placesData.emergencyLines,
    {
      kind: 'campus',
      phoneNumber: '02-0000-0911',
      name: { zh: '範例校安專線', en: 'Example safety line' },
      isAlwaysOpen: true,
    },
    {
      kind: 'campus',
      phoneNumber: '02-0000-1000 #0003',
      name: { zh: '範例警衛室', en: 'Example guard post' },
    },
  ],
  safetyCenterUrl: `${SCHOOL_URL}/pages/safety`,
  foodPlaces,
  wifiNetworks: [
    campusNetwork,
    {
      ...campusNetwork,
      ssid: 'Example-Dormitory',
      eapMethod: 'ttls',
      innerMethod: 'pap',
      realm: 'example.edu',
      usesSisPassword: false,
    },
  ],
  tuitionRates: [
    {
      name: { zh: '範例理學院', en: 'Example science' },
      tuition: 17_000,
      fees: 11_000,
      creditFee: 1100,
    },
    {
      name: { zh: '範例文學院', en: 'Example arts' },
      tuition: 16_000,
      fees: 7000,
      creditFee: 1000,
    },
    {
      name: { zh: '範例研究所', en: 'Example graduate' },
      tuition: 0,
      fees: 12_000,
      creditFee: 1500,
    },
  ],
  serviceLinks: placesData.serviceLinks.map(link => ({
    ...link,
    url: `${SCHOOL_URL}/pages/${link.topic}`,
  })),
};
