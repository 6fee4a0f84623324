import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: '네트워크',
  username: '사용자 이름',
  serverCheck: '비밀번호 전송 전에 {{server}} 인증서를 확인해요',
  setUp: 'Wi-Fi 설정',
  otherPassword: '다른 비밀번호 사용',
  password: 'Wi-Fi 비밀번호',
  passwordUse: '휴대폰의 Wi-Fi 설정에만 전달돼요.',
  result: {
    saved: {
      title: '네트워크를 저장했어요',
      message: '범위 안에 들어오면 자동으로 연결돼요.',
    },
    cancelled: {
      title: '저장되지 않았어요',
      message: '다시 시도하고 휴대폰이 물으면 허용하세요.',
    },
    unsupported: {
      title: 'Android 11 이상이 필요해요',
      message: '아래 안내를 따르세요.',
    },
    failed: {
      title: '네트워크를 저장하지 못했어요',
      message: '다시 시도하거나 아래 안내를 따르세요.',
    },
  },
  noNetwork: {
    title: '안내 보고 연결',
    message: '간편 설정에는 학교 네트워크 인증서가 필요한데 Nextbell에는 없어요.',
  },
  guides: '연결 안내',
  guide: {
    campus: {
      title: '교내 네트워크',
      summary: '휴대폰 설정에서 연결',
    },
    eduroam: {
      title: 'eduroam',
      summary: '전 세계 대학에서',
    },
    tanet: {
      title: 'TANetRoaming',
      summary: '대만의 다른 학교에서',
    },
    public: {
      title: '공공 Wi-Fi',
      summary: '역, 도서관, 카페에서',
    },
  },
  step: {
    askSchool: '학교에서 네트워크 이름과 서버 이름을 받으세요.',
    askRoaming: '학교에 계정의 로밍 가능 여부와 도메인을 문의하세요.',
    chooseCampus: 'Wi-Fi 설정에서 그 네트워크를 선택하세요.',
    chooseEduroam: 'Wi-Fi 설정에서 eduroam을 선택하세요.',
    chooseTanet: 'Wi-Fi 설정에서 TANetRoaming을 선택하세요.',
    choosePublic: '안내문이나 직원에게 네트워크 이름을 확인한 뒤 연결하세요.',
    enterAccount: '학교 계정과 비밀번호를 입력하세요.',
    enterRoamingAccount: '‘학번@도메인’과 비밀번호를 입력하세요.',
    certificateIos: '인증서가 학교에서 공개한 것과 같을 때만 ‘신뢰’를 누르세요.',
    certificateAndroid: '학교가 지정한 CA 인증서를 고르고 도메인에 서버 이름을 입력하세요.',
    openPortal: '로그인 페이지를 기다리거나 아무 사이트나 열어 띄우세요.',
    keepPassword: '약관에 동의하세요. 학교 비밀번호는 절대 입력하지 마세요.',
  },
  warning: {
    certificate: {
      title: '인증서 확인을 건너뛰지 마세요',
      message: '같은 이름의 가짜 네트워크가 비밀번호를 훔칠 수 있어요.',
    },
    openNetwork: {
      title: '암호화되지 않은 네트워크예요',
      message: '비밀번호는 https로 시작하는 페이지에서만 입력하세요.',
    },
  },
};
