import type { ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { IconButton } from '@/shared/design-system/IconButton';
import type { ForegroundColor } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useClassCamera } from './useClassCamera';

export interface TakeClassPhotoButtonProps {
  /** Defaults to the class in progress. */
  course?: Pick<ScheduledCourse, 'id'>;
  /** Shows only an icon of this color, e.g. `onGradient` on the large card. */
  iconColor?: ForegroundColor;
}

export function TakeClassPhotoButton({ course, iconColor }: TakeClassPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const { openCamera, cameraSheets } = useClassCamera(course?.id);
  const props = {
    icon: 'camera-outline',
    label: t('folders.takePhoto'),
    onPress: openCamera,
  } as const;
  return (
    <>
      {iconColor ? (
        <IconButton {...props} color={iconColor} />
      ) : (
        <Button {...props} variant="secondary" />
      )}
      {cameraSheets}
    </>
  );
}
