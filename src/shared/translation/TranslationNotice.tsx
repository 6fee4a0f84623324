import type { ReactNode } from 'react';
import { Button } from '../design-system/Button';
import { Icon } from '../design-system/Icon';
import { Row } from '../design-system/Layout';
import { Text } from '../design-system/Text';
import { createStyles } from '../design-system/theme';
import { RADIUS } from '../design-system/tokens';
import { useTranslation } from '../i18n/useTranslation';
import { useRuntime } from '../runtime/RuntimeContext';
import { ModelDownload } from './ModelDownload';
import { getTranslationStore, useTranslationState } from './translationStore';
import { useTargetLanguage } from './useTranslatedTexts';

/** Marks a screen as machine-translated, and offers the original. Empty while translation is off. */
export function TranslationNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = getTranslationStore(useRuntime());
  const language = useTargetLanguage();
  const showsOriginal = useTranslationState(state => state.showsOriginal);
  if (language === null) return null;

  return (
    <>
      <Row wraps gap={0} justify="space-between" style={styles.notice}>
        <Row style={styles.label}>
          <Icon name="language-outline" size={16} />
          <Text variant="caption" color="soft" style={styles.label}>
            {t(showsOriginal ? 'machineTranslation.original' : 'machineTranslation.translated')}
          </Text>
        </Row>
        <Button
          variant="link"
          label={t(
            showsOriginal
              ? 'machineTranslation.showTranslation'
              : 'machineTranslation.showOriginal',
          )}
          onPress={() => store.setState({ showsOriginal: !showsOriginal })}
        />
      </Row>
      <ModelDownload language={language} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    columnGap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
  label: { flexShrink: 1, paddingVertical: 4 },
}));
