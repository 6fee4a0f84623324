import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '친구 시간표',
  unnamed: '친구',
  view: {
    code: '내 코드',
    scan: '스캔',
    compare: '비교',
  },
  localData_other: '친구 {{count}}명의 시간표',
  code: {
    label: '내 시간표 코드',
    hint: '{{term}} 학기 수업 시간',
    nickname: '닉네임',
    tooLong: '{{max}}자 이내로 입력하세요',
    containsId: '닉네임에 학번을 넣지 마세요',
    includeNames: '과목명 포함',
    privacy: '코드에는 학번이 없고 서버도 거치지 않아요.',
    oversizeTitle: '코드에 다 담을 수 없어요',
    oversizeMessage: '과목명을 빼면 크기가 줄어요.',
  },
  scan: {
    hint: '친구 휴대폰의 코드를 카메라로 비추세요.',
    added: '{{name}} 추가됨',
    foreign: 'Nextbell 시간표 코드가 아니에요',
    damaged: '손상된 코드예요. 다시 보여 달라고 하세요.',
    oversize: '시간표 코드로 보기엔 너무 커요',
    newerVersion: '이 코드를 읽으려면 Nextbell을 업데이트하세요',
    otherTerm: '다른 학기의 코드예요. 새 코드를 받으세요.',
    listFull: '{{max}}명까지 저장할 수 있어요. 먼저 한 명을 삭제하세요.',
  },
  compare: {
    emptyTitle: '모두 되는 시간 찾기',
    emptyMessage: '친구의 코드를 스캔하면 겹치는 공강을 볼 수 있어요.',
    scan: '코드 스캔',
    freePeriods: '모두 공강',
    noFreePeriods: '낮에는 겹치는 공강이 없어요. 일부 선택을 해제해 보세요.',
    bookRoom: '스터디룸 예약',
    week: '수업 있는 사람',
    people: '비교 대상',
    me: '나',
    allFree: '모두 공강',
    outdated: '{{term}} 학기 시간표예요. 새 코드를 스캔하세요.',
    remove: '{{name}} 삭제',
    removed: '{{name}} 삭제됨',
  },
};
