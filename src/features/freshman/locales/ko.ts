import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '새내기',
  welcome: '{{name}} 님, 환영해요',
  remaining_other: '준비 완료까지 {{count}}단계',
  allDone: '준비 완료',
  checklist: '체크리스트',
  checklistNote: 'Nextbell의 제안이에요. 학교 안내도 꼭 따르세요.',
  step: {
    fees: '등록금 납부',
    mail: '학교 이메일 써 보기',
    timetable: '시간표 확인',
    rooms: '강의실 찾기',
    wifi: '교내 Wi-Fi 연결',
    reminders: '수업 알림 켜기',
  },
  sendTestMail: '나에게 메일 보내기',
  dates: {
    title: '주요 일정',
    orientation: '오리엔테이션',
    classesStart: '개강',
    midterms: '중간고사',
    inDays_other: '{{count}}일 후',
  },
  guides: '개강 첫 주',
  guide: {
    rooms: {
      title: '강의실 번호 읽는 법',
      body: 'G313은 G동 3층이에요. CB105처럼 두 번째 글자가 B이면 지하예요.',
    },
    campuses: {
      title: '두 캠퍼스',
      body: '보아이(Bo’ai)와 톈무(Tianmu)는 9km 떨어져 있고 둘 다 A, B, C동이 있어요. 출발 전에 캠퍼스를 확인하세요.',
    },
    courses: {
      title: '수강신청',
      body: '수강신청은 두 차례이고 이후 수기 정정이 있어요. 시간표에 미리 넣어 겹치는지 확인하세요.',
    },
    term: {
      title: '학기 흐름',
      body: '기말고사는 16주차이고 이후 2주는 탄력 수업이에요. 교수님이 시험일을 바꿀 수도 있어요.',
    },
    support: {
      title: '이야기하고 싶을 때',
      body: '상담센터는 두 캠퍼스 모두 무료예요. 전화로 예약하세요.',
    },
  },
  closed: '신입생 전용',
  closedHint: '입학 후 몇 주 동안 1학년에게만 열려요.',
  exploreCampus: '캠퍼스 둘러보기',
};
