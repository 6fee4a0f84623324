import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '新生專區',
  welcome: '歡迎，{{name}}',
  remaining_other: '再 {{count}} 步就準備好了',
  allDone: '一切就緒',
  checklist: '入學清單',
  checklistNote: '以上是下一堂的建議，請同時依學校通知辦理。',
  step: {
    fees: '繳交學雜費',
    mail: '試用學校信箱',
    timetable: '確認課表',
    rooms: '找到上課教室',
    wifi: '連上校園 Wi-Fi',
    reminders: '開啟上課提醒',
  },
  sendTestMail: '寄一封信給自己',
  dates: {
    title: '重要日期',
    orientation: '新生始業式',
    classesStart: '開始上課',
    midterms: '期中考',
    inDays_other: '{{count}} 天後',
  },
  guides: '開學第一週',
  guide: {
    rooms: {
      title: '看懂教室代碼',
      body: 'G313 是 G 棟 3 樓。第二個字母是 B（如 CB105）代表地下室。',
    },
    campuses: {
      title: '兩個校區',
      body: '博愛與天母相距 9 公里，而且都有 A、B、C 棟，出發前先確認校區。',
    },
    courses: {
      title: '選課',
      body: '選課分兩個階段，之後是人工加退選。先把課程試排進課表，就知道會不會衝堂。',
    },
    term: {
      title: '學期怎麼安排',
      body: '第 16 週期末考，之後兩週是彈性教學週。老師可能另訂考試時間。',
    },
    support: { title: '想找人聊聊', body: '兩個校區都有學生輔導中心，免費，來電即可預約。' },
  },
  closed: '新生限定',
  closedHint: '這個專區只在入學期間對一年級新生開放。',
  exploreCampus: '逛逛校園',
};
