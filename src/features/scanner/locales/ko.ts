import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  deniedTitle: '카메라 권한이 꺼져 있어요',
  deniedMessage: '스캔하려면 설정에서 카메라를 허용하세요. 사진은 저장되지 않아요.',
  unavailableTitle: '카메라를 쓸 수 없어요',
  unavailableMessage: '다른 앱이 사용 중이거나 카메라가 없는 기기예요.',
};
