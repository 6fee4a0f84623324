import type { LocalizedText } from '../text';
import type { SitePage } from './campusLife';

export interface FormPage extends SitePage {
  kind: 'form' | 'faq' | 'guide';
  name: LocalizedText;
}

export interface Department {
  /** `zh` is the name in the SIS, without any division suffix. */
  name: LocalizedText;
  website: SitePage;
  office?: { phoneNumber: string; email: string };
  tools?: { kind: 'rooms' | 'lockers' | 'repairs'; page: SitePage }[];
}

export const STUDENT_ASSOCIATION_PAGE: SitePage = { site: 'sa', path: '/' };

// prettier-ignore
export const FORM_TOPICS: { name: LocalizedText; pages: FormPage[] }[] = [
  {
    name: { zh: '學籍與註冊', en: 'Registration' },
    pages: [
      { kind: 'form', name: { zh: '雙主修申請表', en: 'Double major application' }, site: 'reg', path: '/var/file/31/1031/img/175419363.pdf' },
      { kind: 'guide', name: { zh: '學則', en: 'Academic rules' }, site: 'reg', path: '/var/file/31/1031/img/926/108163803.pdf' },
      { kind: 'guide', name: { zh: '註冊組法規', en: 'Registrar’s regulations' }, site: 'reg', path: '/p/412-1031-2.php' },
    ],
  },
  {
    name: { zh: '課程', en: 'Courses' },
    pages: [
      { kind: 'guide', name: { zh: '課程手冊', en: 'Curriculum handbooks' }, site: 'curr', path: '/p/412-1032-5.php' },
      { kind: 'guide', name: { zh: '通識課程手冊', en: 'General education handbooks' }, site: 'genedu', path: '/p/412-1018-3380.php' },
      { kind: 'guide', name: { zh: '資訊應用與設計課程', en: 'IT course requirement' }, site: 'genedu', path: '/p/412-1018-4255.php' },
      { kind: 'guide', name: { zh: '數學系修課規定', en: 'Maths course rules' }, site: 'math', path: '/p/412-1082-146.php' },
      { kind: 'form', name: { zh: '物化系表單', en: 'Applied Physics and Chemistry forms' }, site: 'apc', path: '/p/404-1002-391.php' },
    ],
  },
  {
    name: { zh: '獎助與貸款', en: 'Money' },
    pages: [
      { kind: 'guide', name: { zh: '校外獎助學金', en: 'Outside scholarships' }, site: 'service', path: '/p/412-1034-63.php' },
      { kind: 'guide', name: { zh: '就學貸款', en: 'Student loans' }, site: 'service', path: '/files/11-1023-3991.php' },
    ],
  },
  {
    name: { zh: '出國交換', en: 'Exchange' },
    pages: [
      { kind: 'faq', name: { zh: '交換常見問題', en: 'Exchange questions' }, site: 'international', path: '/p/412-1006-6861.php' },
      { kind: 'guide', name: { zh: '申請流程', en: 'How to apply' }, site: 'international', path: '/p/412-1006-6857.php' },
      { kind: 'guide', name: { zh: '應備文件', en: 'Documents you need' }, site: 'international', path: '/p/412-1006-7065.php' },
      { kind: 'form', name: { zh: '研修計畫書', en: 'Study plan' }, site: 'international', path: '/p/412-1006-7123.php' },
    ],
  },
];

const COMPUTER_SCIENCE_PORTAL: SitePage = { site: 'csportal', path: '/' };

/** Only the departments whose sites are confirmed. */
export const DEPARTMENTS: Department[] = [
  {
    name: { zh: '資訊科學系', en: 'Computer Science' },
    website: { site: 'cs', path: '/' },
    office: { phoneNumber: '02-2311-3040 #8362', email: 'cs@go.utaipei.edu.tw' },
    tools: [
      { kind: 'rooms', page: COMPUTER_SCIENCE_PORTAL },
      { kind: 'lockers', page: COMPUTER_SCIENCE_PORTAL },
      { kind: 'repairs', page: COMPUTER_SCIENCE_PORTAL },
    ],
  },
  {
    name: { zh: '應用物理暨化學系', en: 'Applied Physics and Chemistry' },
    website: { site: 'apc', path: '/' },
  },
  {
    name: { zh: '地球環境暨生物資源學系', en: 'Earth and Life Science' },
    website: { site: 'envir', path: '/' },
  },
  {
    name: { zh: '數據科學與數學系', en: 'Data Science and Mathematics' },
    website: { site: 'math', path: '/' },
  },
  { name: { zh: '數學系', en: 'Mathematics' }, website: { site: 'math', path: '/' } },
  { name: { zh: '音樂學系', en: 'Music' }, website: { site: 'music', path: '/' } },
];
