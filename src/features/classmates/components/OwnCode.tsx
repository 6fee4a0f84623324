import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { accountRecord } from '@/shared/api/account';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column } from '@/shared/design-system/Layout';
import { Reserved } from '@/shared/design-system/Reserved';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { Text } from '@/shared/design-system/Text';
import { TextField } from '@/shared/design-system/TextField';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { RADIUS, themes } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord, useRecordEntry } from '@/shared/storage/useRecord';
import { codeSettingsRecord } from '../data/records';
import { listBusySlots, validateNickname } from '../model/ownTimetable';
import {
  computeChecksum,
  encodeTimetable,
  isOversize,
  MAX_NICKNAME_LENGTH,
} from '../model/timetableCode';

const MAX_CODE_SIZE = 300;
/** The page margin, the card's padding and the code's quiet zone, on both sides. */
const HORIZONTAL_INSET = 2 * (16 + 20 + 16);

function NicknameField({
  savedNickname,
  studentId,
}: {
  savedNickname: string;
  studentId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const [initialNickname] = useState(savedNickname);
  const [error, setError] = useState<ReturnType<typeof validateNickname>>(null);

  function changeNickname(text: string): void {
    const nextError = validateNickname(text, studentId);
    setError(nextError);
    if (nextError === 'tooLong') return;
    // The previous keystroke saved all but the last digit of the ID, so that is erased too.
    runAction(records.patch(codeSettingsRecord, { nickname: nextError ? '' : text.trim() }));
  }

  return (
    <TextField
      label={t('classmates.code.nickname')}
      placeholder={t('classmates.unnamed')}
      defaultValue={initialNickname}
      returnKeyType="done"
      error={error ? t(`classmates.code.${error}`, { max: MAX_NICKNAME_LENGTH }) : undefined}
      onChangeText={changeNickname}
    />
  );
}

export function OwnCode({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const account = useRecord(accountRecord);
  const settings = useRecordEntry(codeSettingsRecord)?.value;
  if (!settings || !account) return <SkeletonRows />;

  const { nickname, includesCourseNames } = settings;
  const codeSize = Math.min(width - HORIZONTAL_INSET, MAX_CODE_SIZE);
  const code = encodeTimetable({
    id: computeChecksum(account.uid),
    nickname,
    termId: schedule.termId,
    slots: listBusySlots(schedule, includesCourseNames),
  });

  return (
    <>
      {isOversize(code) ? (
        <EmptyState
          icon="qr-code-outline"
          tone="orange"
          title={t('classmates.code.oversizeTitle')}
          message={t('classmates.code.oversizeMessage')}
        />
      ) : (
        <GradientCard style={styles.card}>
          <View accessible role="img" aria-label={t('classmates.code.label')} style={styles.code}>
            <Reserved height={codeSize} width={codeSize}>
              <QRCode value={code} ecl="L" size={codeSize} />
            </Reserved>
          </View>
          <Column gap={2}>
            <Text variant="headline" color="onGradient" align="center">
              {nickname || t('classmates.code.label')}
            </Text>
            <Text color="onGradientSoft" align="center">
              {t('classmates.code.hint', { term: schedule.termId })}
            </Text>
          </Column>
        </GradientCard>
      )}
      <Deferred>
        <NicknameField savedNickname={nickname} studentId={account.studentId} />
        <RowGroup>
          <SwitchRow
            icon="book-outline"
            title={t('classmates.code.includeNames')}
            isChecked={includesCourseNames}
            onChange={isChecked =>
              runAction(records.patch(codeSettingsRecord, { includesCourseNames: isChecked }))
            }
          />
        </RowGroup>
        <Text variant="caption" color="quiet">
          {t('classmates.code.privacy')}
        </Text>
      </Deferred>
    </>
  );
}

const useStyles = createStyles(() => ({
  card: { alignItems: 'center' },
  // Scanners need a light quiet zone in dark mode too.
  code: { padding: 16, borderRadius: RADIUS.card, backgroundColor: themes.light.colors.card },
}));
