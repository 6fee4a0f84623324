import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '학과',
  call: '전화',
  email: '이메일',
  website: '웹사이트',
  schoolWebsite: '학교 웹사이트',
  news: '학과 공지',
  noNews: '공지가 없어요',
  faculty: '교수진',
  myTeachers: '내 교수님',
  otherTeachers: '그 외 담당 교수님',
  portal: '학과 포털',
  tool: {
    rooms: '공간 예약',
    lockers: '사물함',
    repairs: '고장 신고',
  },
  advisor: {
    title: '지도교수',
    choose: '지도교수 선택',
    change: '변경',
    reset: '선택 안 함',
  },
  teacher: {
    title: '교수',
    choose: '교수 선택',
    office: '연구실',
    officeHours: '면담 시간',
    syllabusHours: '강의계획서의 면담 시간',
    timetable: '시간표 보기',
    courses: '수강 중인 과목',
    noContact: '등록된 연락처 없음',
    noContactHint: '강의계획서를 보거나 학과 사무실에 문의하세요.',
  },
};
