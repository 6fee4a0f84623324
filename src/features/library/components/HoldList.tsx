import type { Hold } from '@nextbell/contract/libraryAccount';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { Text } from '@/shared/design-system/Text';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { cancelHold } from '../data/accountActions';
import { getHoldState } from '../model/account';
import { BookRow } from './BookRow';
import { LibraryWriteSheet } from './LibraryWriteSheet';

const TONE_BY_STATE = { ready: 'green', waiting: 'blue', expired: 'neutral' } as const;

export function HoldRow({ hold, onCancel }: { hold: Hold; onCancel?: () => void }): ReactNode {
  const { t } = useTranslation();
  const state = getHoldState(hold, useToday());
  const { bookId, title, location, placedDate, collectByDate } = hold;
  const displayTitle = useTranslatedText(title);
  const displayLocation = useTranslatedText(location);
  const dateText =
    state === 'ready' && collectByDate
      ? t('library.holds.collectBy', { date: formatDate(collectByDate, 'monthDay') })
      : placedDate && t('library.holds.placedOn', { date: formatDate(placedDate, 'monthDay') });
  return (
    <BookRow
      bookId={bookId}
      title={title}
      subtitle={joinDetails(dateText, displayLocation)}
      trailing={<Badge tone={TONE_BY_STATE[state]} label={t(`library.holds.state.${state}`)} />}
      accessory={
        onCancel && (
          <IconButton
            icon="close-circle-outline"
            label={t('library.holds.cancelFor', { title: displayTitle })}
            onPress={onCancel}
          />
        )
      }
    />
  );
}

/** Keep it mounted while `holds` is empty, so that the sheet outlives the last hold. */
export function HoldList({ holds }: { holds: Hold[] }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [selectedHold, setSelectedHold] = useState<Hold | null>(null);
  const selectedTitle = useTranslatedText(selectedHold?.title ?? '');
  return (
    <>
      {holds.length > 0 && (
        <RowGroup>
          {holds.map(hold => (
            <HoldRow
              key={hold.id}
              hold={hold}
              onCancel={hold.canCancel ? () => setSelectedHold(hold) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {selectedHold && (
        <LibraryWriteSheet
          title={t('library.holds.cancelFor', { title: selectedTitle })}
          confirmLabel={t('library.holds.cancel')}
          isDestructive
          successMessage={t('library.holds.cancelled')}
          write={() => cancelHold(runtime, selectedHold.id)}
          onClose={() => setSelectedHold(null)}
        >
          <Text color="soft">{t('library.holds.cancelMessage')}</Text>
        </LibraryWriteSheet>
      )}
    </>
  );
}
