import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '연락처',
  search: '부서·내선 검색',
  switchboard: '{{campus}} 대표 전화',
  extension: '내선 {{extension}}',
  call: '{{name}}에 전화',
  mail: '{{name}}에 이메일',
  dialHint: '내선까지 자동 연결',
  noApp: '열 수 있는 앱이 없어요: {{target}}',
  noMatch: '부서를 찾지 못했어요',
  noMatchHint: '대표 전화로 연결을 요청할 수 있어요.',
  emergency: {
    title: '긴급 전화',
    summary: '구급, 경찰, 상담 전화',
    alwaysOpen: '24시간',
    address: '현재 위치를 알려 주세요',
    campus: '교내',
    safetyCenter: '캠퍼스 안전센터',
    safetyCenterHint: '웹사이트 열기',
    support: '상담 전화',
  },
};
