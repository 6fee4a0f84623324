import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '설정',
  student: '학생',
  profileUnavailable: '학교에서 학적 정보를 읽지 못했어요.',
  display: '화면',
  appearance: {
    title: '화면 모드',
    light: '라이트',
    dark: '다크',
  },
  day: '나의 하루',
  about: '정보',
  version: 'Nextbell {{version}}',
  personalization: '꾸미기',
  security: '개인정보와 보안',
  theme: {
    title: '색상과 아이콘',
    color: '테마 색상',
    icon: '앱 아이콘',
    iconRestart: '아이콘을 바꾸면 Nextbell이 닫혀요. 앱 목록에서 다시 여세요.',
    colors: {
      green: '초록',
      teal: '청록',
      blue: '파랑',
      purple: '보라',
      pink: '분홍',
      orange: '주황',
    },
    icons: {
      Default: '클래식',
      Midnight: '미드나잇',
      Violet: '바이올렛',
      Sunset: '노을',
    },
  },
  permissions: {
    title: '권한',
    summary: '{{totalCount}}개 중 {{grantedCount}}개 허용',
    hint: '모두 선택 사항이에요. Nextbell은 필요할 때만 요청해요.',
    states: {
      granted: '허용됨',
      limited: '일부 허용',
      denied: '차단됨',
      undetermined: '꺼짐',
      unavailable: '사용 불가',
    },
    notifications: {
      title: '알림',
      reason: '수업, 마감, 휴교 알림',
    },
    location: {
      title: '위치',
      reason: '거리, 경로, 도서관 도착 알림',
    },
    camera: {
      title: '카메라',
      reason: '수업 사진, 도서 바코드, QR 코드',
    },
    photos: {
      title: '사진',
      reason: '수업 사진 가져오기와 이미지 저장',
    },
    calendar: {
      title: '캘린더',
      reason: '시간표 내보내기',
    },
  },
  privacy: {
    title: '개인정보',
    summary: '내 데이터는 나의 것',
    hint: 'Nextbell에는 광고도 자체 분석도 없어요.',
    phone: {
      title: '이 휴대폰',
      body: '비밀번호, 시간표, 성적, 사진, 집 위치. 로그아웃하면 삭제돼요.',
    },
    cloud: {
      title: '클라우드',
      body: '할 일, 시험, 노트, 모의 과목, 카드 순서, 즐겨찾기, 저장한 항목은 기기 간 동기화를 위해 Google Firebase에 보관돼요.',
    },
    server: {
      title: '전달만',
      body: '학교와 도서관 기록은 Nextbell 서버를 거치지만 저장되지 않아요.',
    },
    google: {
      title: 'Google 도구',
      body: '지도, 번역, 스캔은 Google 라이브러리를 쓰며 사용 데이터가 Google로 전송될 수 있어요.',
    },
    deletion: {
      action: '클라우드 데이터 삭제',
      title: '클라우드 데이터를 삭제할까요?',
      message:
        '할 일과 노트 등 동기화된 모든 내용이 클라우드와 모든 기기에서 삭제돼요. 되돌릴 수 없어요. 학교 기록에는 영향이 없어요.',
      confirm: '영구 삭제',
      done: '클라우드 데이터를 삭제했어요',
    },
  },
  licenses: {
    title: '라이선스와 출처',
    data: '데이터',
    software: '오픈 소스 소프트웨어',
    openData: '정부 공공데이터 라이선스 1.0',
    sources: {
      school: '과목, 학사 일정, 소식',
      transit: '자전거, 버스, MRT',
      weather: '날씨',
      air: '대기질',
      closures: '휴교',
      hygiene: '위생 등급',
      map: '캠퍼스 지도',
    },
  },
  feedback: {
    title: '의견 보내기',
    field: '어떤 문제가 있었나요? 무엇이 필요한가요?',
    tooLong: '{{maxLength}}자 이내로 입력하세요',
    preview: '실제 전송 내용',
    note: '이름, 학번, 기록은 포함되지 않아요.',
    subject: 'Nextbell 의견',
    heading: '개선을 도와주세요',
    sendMail: '이메일로 보내기',
    share: '의견 공유',
  },
  signOut: {
    action: '로그아웃',
    title: 'Nextbell에서 로그아웃할까요?',
    message:
      '비밀번호와 Nextbell이 이 휴대폰에 저장한 모든 내용이 삭제돼요. 동기화된 할 일과 노트는 다시 로그인하면 돌아와요.',
    localOnly: '이 휴대폰에만 있음',
    export: '사본 내보내기',
    confirm: '로그아웃 및 삭제',
  },
};
