import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import {
  COURSE_TONES,
  MIN_TOUCH_SIZE,
  RADIUS,
  type CourseTone,
} from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface TonePickerProps {
  value: CourseTone;
  onChange: (tone: CourseTone) => void;
}

export function TonePicker({ value, onChange }: TonePickerProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Row wraps role="radiogroup" aria-label={t('schedule.color')} gap={0} style={styles.row}>
      {COURSE_TONES.map(tone => (
        <Touchable
          key={tone}
          role="radio"
          aria-label={t(`schedule.tone.${tone}`)}
          aria-checked={tone === value}
          hasHaptics
          onPress={() => onChange(tone)}
          style={styles.target}
        >
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: tones[tone][tone === value ? 'ink' : 'tint'],
                borderColor: tones[tone].ink,
              },
            ]}
          >
            {tone === value && <Icon name="checkmark" size={18} color="onAccent" />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: { padding: 6 },
  target: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 1.25 * MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
}));
