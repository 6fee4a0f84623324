import type { CampusId } from '@nextbell/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { Touchable } from '@/shared/design-system/Touchable';
import { useNavigate } from '@/shared/navigation/useNavigate';

export const WheelCard = memo(function WheelCard({ campusId }: { campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <Touchable hasHaptics onPress={() => navigate('wheel', { campus: campusId })}>
      <GradientCard>
        <Row gap={14}>
          <Icon name="aperture-outline" size={40} color="onGradient" />
          <Column isFlexible>
            <Text variant="headline" color="onGradient">
              {t('food.wheel.prompt')}
            </Text>
            <Text color="onGradientSoft">{t('food.wheel.promptHint')}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="onGradient" />
        </Row>
      </GradientCard>
    </Touchable>
  );
});
