import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  tagline: '다음 수업, 묻기 전에 먼저.',
  studentId: '학번',
  password: '비밀번호',
  libraryPassword: '도서관 비밀번호(선택)',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  signIn: '로그인',
  rejected: '저장된 비밀번호를 더는 쓸 수 없어요. 저장한 내용은 그대로 있어요.',
  unofficial: '학생이 만든 비공식 앱으로, 학교의 공인을 받지 않았어요.',
  passwordUse: {
    title: '비밀번호 사용 방식',
    phone: {
      title: '이 휴대폰에만 보관',
      body: '휴대폰의 보안 키체인에 저장되며 동기화나 백업은 되지 않아요.',
    },
    server: {
      title: '학교로 전달',
      body: '로그인할 때 암호화되어 Nextbell 서버를 거쳐 학사 시스템에 전달돼요. 학교 세션이 끝나면 다시 전달돼요. 서버는 비밀번호를 저장하거나 기록하지 않아요.',
    },
    lockout: {
      title: '거부되면 재시도 안 함',
      body: '학교에서 거부하면 계정이 잠기지 않도록 Nextbell이 비밀번호를 지우고 다시 물어봐요.',
    },
    signOut: {
      title: '로그아웃하면 삭제',
      body: '로그아웃하면 비밀번호와 모든 데이터가 이 휴대폰에서 삭제돼요.',
    },
  },
};
