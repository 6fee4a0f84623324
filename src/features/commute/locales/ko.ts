import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '집과 통학 시간',
  homeSet: '집 설정됨',
  homeUnset: '집이 어디인가요?',
  homeReason: '집에서 설정하면 Nextbell이 출발 시간을 계산해요. 위치는 이 휴대폰에만 남아요.',
  useLocation: '현재 위치 사용',
  removeHome: '집 삭제',
  homeRemoved: '집을 삭제했어요',
  denied: 'Nextbell의 위치 권한이 꺼져 있어요. 통학 시간은 아래에서 고를 수 있어요.',
  enableLocation: '위치 켜기',
  unavailable: '위치를 찾지 못했어요. 다시 시도하거나 아래에서 통학 시간을 고르세요.',
  travelTime: '집에서 걸리는 시간',
  travelHint: '거리만으로 추정해요. 평소 걸리는 시간을 알면 직접 고르세요.',
  estimated: '약 {{duration}}',
  notSet: '설정 안 함',
  tooFar: '너무 멀어 추정 불가',
};
