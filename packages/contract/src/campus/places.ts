import type { LocalizedText } from '../text';
import type { FoodPlace } from './food';
import type { CampusId } from './types';

export interface Office {
  id: string;
  name: LocalizedText;
  description?: LocalizedText;
  campusId: CampusId;
  /** As the SIS writes a room, e.g. `C304`, or `T1樓` if only the floor is known. */
  room?: string;
  /** Dialed after the campus switchboard. A range, e.g. `4331-4335`, dials its first number. */
  extension?: string;
  email?: string;
  hours?: LocalizedText;
}

export interface EmergencyLine {
  name: LocalizedText;
  /** May end in `#` and an extension. */
  phoneNumber: string;
  kind: 'ambulance' | 'police' | 'campus' | 'support';
  isAlwaysOpen?: boolean;
}

/** A WPA2-Enterprise network. `serverName` and `caCertificate` authenticate its RADIUS server. */
export interface EnterpriseNetwork {
  ssid: string;
  eapMethod: 'peap' | 'ttls';
  innerMethod: 'mschapv2' | 'pap';
  /** Appended to the student ID after `@`. */
  realm: string | null;
  usesSisPassword: boolean;
  serverName: string;
  /** Base64 DER. */
  caCertificate: string;
}

/** Amounts are NT$ per term. */
export interface TuitionRate {
  name: LocalizedText;
  tuition: number;
  fees: number;
  creditFee: number;
}

export const SERVICE_TOPICS = ['study', 'money', 'living', 'international'] as const;

interface ServiceLink {
  topic: (typeof SERVICE_TOPICS)[number];
  title: LocalizedText;
  url: string;
}

export interface PlacesData {
  switchboards: Record<CampusId, string>;
  addresses: Record<CampusId, string>;
  offices: Office[];
  emergencyLines: EmergencyLine[];
  safetyCenterUrl: string;
  /** Shown together with the city's graded outlets in `gradedOutlets.ts`. */
  foodPlaces: FoodPlace[];
  wifiNetworks: EnterpriseNetwork[];
  tuitionRates: TuitionRate[];
  serviceLinks: ServiceLink[];
}

function createLink(
  topic: ServiceLink['topic'],
  zh: string,
  en: string,
  subdomain: string,
  path = '/',
): ServiceLink {
  return { topic, title: { zh, en }, url: `https://${subdomain}.utaipei.edu.tw${path}` };
}

const COUNSELING_CENTER = {
  name: { zh: '學生輔導中心', en: 'Counselling centre' },
  description: { zh: '免費，採預約制', en: 'Free, by appointment' },
  hours: { zh: '平日 08:30–12:00、13:30–17:00', en: 'Weekdays 08:30–12:00, 13:30–17:00' },
};

const STUDENT_ASSOCIATION = {
  name: { zh: '學生會', en: 'Student association' },
  email: 'utsa@go.utaipei.edu.tw',
};

// An empty list means that the facts are unconfirmed. See docs/school.md for how to fill each.
export const placesData: PlacesData = {
  switchboards: { A: '02-2311-3040', B: '02-2871-8288' },
  addresses: { A: '臺北市中正區愛國西路1號', B: '臺北市士林區忠誠路二段101號' },
  offices: [
    {
      id: 'student-life',
      name: { zh: '學務處生活輔導組', en: 'Student life office' },
      description: { zh: '生活輔導、就學貸款', en: 'Student life and student loans' },
      campusId: 'A',
      room: 'T1樓',
      extension: '1214',
    },
    {
      id: 'counseling-boai',
      ...COUNSELING_CENTER,
      campusId: 'A',
      room: 'C304',
      extension: '4331-4335',
    },
    {
      id: 'international',
      name: { zh: '國際事務處', en: 'International office' },
      campusId: 'A',
      room: 'G616B',
      extension: '8662-8668',
    },
    {
      id: 'exchange',
      name: { zh: '國際事務處（出國交換）', en: 'Exchange programmes' },
      campusId: 'A',
      room: 'G616B',
      extension: '8664',
      email: 'outbound@go.utaipei.edu.tw',
    },
    {
      id: 'computer-science',
      name: { zh: '資訊科學系辦公室', en: 'Computer Science office' },
      campusId: 'A',
      extension: '8362-8363',
      email: 'cs@go.utaipei.edu.tw',
    },
    { id: 'association-boai', ...STUDENT_ASSOCIATION, campusId: 'A', room: 'CB120' },
    {
      id: 'student-affairs-tianmu',
      name: { zh: '分區學務組', en: 'Student affairs branch' },
      campusId: 'B',
      room: 'C2樓',
      extension: '7925',
    },
    {
      id: 'counseling-tianmu',
      ...COUNSELING_CENTER,
      campusId: 'B',
      room: 'C224',
      extension: '7931-7937',
    },
    { id: 'association-tianmu', ...STUDENT_ASSOCIATION, campusId: 'B', room: 'B411' },
  ],
  emergencyLines: [
    { kind: 'ambulance', phoneNumber: '119', name: { zh: '火警、救護車', en: 'Fire, ambulance' } },
    { kind: 'police', phoneNumber: '110', name: { zh: '報警', en: 'Police' } },
    {
      kind: 'support',
      phoneNumber: '1925',
      name: { zh: '安心專線', en: 'Mental health line' },
      isAlwaysOpen: true,
    },
    {
      kind: 'support',
      phoneNumber: '1995',
      name: { zh: '生命線', en: 'Lifeline' },
      isAlwaysOpen: true,
    },
    {
      kind: 'support',
      phoneNumber: '1980',
      name: { zh: '張老師專線', en: 'Teacher Chang counselling' },
    },
    { kind: 'support', phoneNumber: '165', name: { zh: '反詐騙專線', en: 'Anti-fraud line' } },
  ],
  safetyCenterUrl: 'https://military.utaipei.edu.tw/',
  foodPlaces: [],
  wifiNetworks: [],
  tuitionRates: [],
  serviceLinks: [
    createLink('study', 'ee-class 課程平臺', 'ee-class course platform', 'eeclass'),
    createLink('study', '自主學習平臺', 'Self-study platform', 'tms'),
    createLink('study', '各學年度課程手冊', 'Curriculum handbooks', 'curr', '/p/412-1032-5.php'),
    createLink(
      'study',
      '通識課程手冊',
      'General education handbooks',
      'genedu',
      '/p/412-1018-3380.php',
    ),
    createLink('study', '註冊組法規', 'Registrar’s regulations', 'reg', '/p/412-1031-2.php'),
    createLink('money', '就學貸款', 'Student loans', 'service', '/files/11-1023-3991.php'),
    createLink('money', '校外獎助學金', 'Outside scholarships', 'service', '/p/412-1034-63.php'),
    createLink('living', '學生宿舍', 'Dormitories', 'utdormitory'),
    createLink('living', '學生輔導中心', 'Counselling centre', 'studentcounsel'),
    createLink('living', '學生會', 'Student association', 'sa'),
    createLink('international', '國際事務處', 'International office', 'international'),
    createLink(
      'international',
      '出國交換流程',
      'How to go on exchange',
      'international',
      '/p/412-1006-6857.php',
    ),
  ],
};
