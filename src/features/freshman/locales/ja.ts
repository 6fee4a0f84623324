import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '新入生',
  welcome: 'ようこそ、{{name}}さん',
  remaining_other: '準備完了まであと{{count}}つ',
  allDone: '準備完了',
  checklist: 'チェックリスト',
  checklistNote: 'Nextbellからの提案です。大学の案内にも従ってください。',
  step: {
    fees: '学費を納める',
    mail: '大学メールを試す',
    timetable: '時間割を確認する',
    rooms: '教室を探す',
    wifi: '学内Wi-Fiにつなぐ',
    reminders: '授業の通知をオンにする',
  },
  sendTestMail: '自分にメールを送る',
  dates: {
    title: '主な日程',
    orientation: 'ガイダンス',
    classesStart: '授業開始',
    midterms: '中間試験',
    inDays_other: '{{count}}日後',
  },
  guides: '最初の1週間',
  guide: {
    rooms: {
      title: '教室番号の読み方',
      body: 'G313はG棟の3階です。CB105のように2文字目がBなら地下です。',
    },
    campuses: {
      title: '2つのキャンパス',
      body: '博愛（Bo’ai）と天母（Tianmu）は9km離れていて、どちらにもA・B・C棟があります。出発前にキャンパスを確認しましょう。',
    },
    courses: {
      title: '科目の選び方',
      body: '履修登録は2回あり、その後に窓口での変更期間があります。仮時間割で重複を確認しておきましょう。',
    },
    term: {
      title: '学期の流れ',
      body: '期末試験は第16週で、その後2週間は弾力授業週です。試験日は先生が変更することもあります。',
    },
    support: {
      title: '相談したいとき',
      body: '学生相談センターは両キャンパスにあり、無料です。電話で予約できます。',
    },
  },
  closed: '新入生向け',
  closedHint: '入学後の数週間、1年生だけが利用できます。',
  exploreCampus: 'キャンパスを見る',
};
