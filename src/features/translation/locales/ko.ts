import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '번역',
  enable: '학교 콘텐츠 번역',
  enableHint: '소식, 행사, 강의계획서 등. 최대 약 60MB를 내려받아요.',
  chineseActive: '앱 언어가 중국어가 아닐 때 쓸 수 있어요',
  privacy:
    'Google 번역이 휴대폰에서 실행되어 글이 밖으로 나가지 않아요. 틀릴 수 있으니 날짜는 원문에서 확인하세요.',
  download: '언어 팩 다운로드',
  downloading: '다운로드 중… {{percent}}%',
  downloadFailed: '다운로드에 실패했어요. 연결을 확인하세요.',
  ready: '오프라인에서도 사용 가능',
  remove: '언어 팩 삭제',
  translated: 'Google 번역 제공',
  original: '원문',
  showOriginal: '원문 보기',
  showTranslation: '번역 보기',
};
