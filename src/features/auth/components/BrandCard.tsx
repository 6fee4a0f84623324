import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function BrandCard(): ReactNode {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const styles = useStyles();
  return (
    <GradientCard style={styles.card}>
      <Column align="center" justify="center" style={styles.mark}>
        <Ionicons
          aria-hidden
          name="notifications"
          size={30}
          color={gradient[0]}
          style={styles.bell}
        />
      </Column>
      <Column gap={2}>
        <Text role="heading" variant="wordmark" color="onGradient" style={styles.wordmark}>
          {t('common.appName')}
        </Text>
        <Text color="onGradient" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
      </Column>
    </GradientCard>
  );
}

const useStyles = createStyles(({ text }) => ({
  card: { paddingHorizontal: 24, paddingTop: 36, paddingBottom: 28 },
  mark: { width: 56, height: 56, borderRadius: RADIUS.card, backgroundColor: text.onGradient },
  bell: { transform: [{ rotate: '-18deg' }] },
  wordmark: { fontSize: 36, lineHeight: 44 },
  tagline: { fontSize: 16, lineHeight: 22 },
}));
