import { useState, type ReactNode } from 'react';
import { Scanner } from '@/features/scanner';
import { Banner } from '@/shared/design-system/Banner';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { classmatesRecord, MAX_CLASSMATE_COUNT, saveClassmate } from '../data/records';
import { decodeTimetable, type CodeError } from '../model/timetableCode';

export function ClassmateScanner({
  termId,
  onSaved,
}: {
  termId: string;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const classmates = useRecord(classmatesRecord);
  const [error, setError] = useState<CodeError | 'otherTerm' | 'listFull' | null>(null);

  function handleScan(code: string): void {
    const result = decodeTimetable(code);
    if ('error' in result) {
      setError(result.error);
    } else if (result.timetable.termId !== termId) {
      setError('otherTerm');
    } else if (
      classmates.filter(({ id }) => id !== result.timetable.id).length >= MAX_CLASSMATE_COUNT
    ) {
      setError('listFull');
    } else {
      const name = result.timetable.nickname || t('classmates.unnamed');
      runAction(saveClassmate(records, result.timetable).then(onSaved), {
        message: t('classmates.scan.added', { name }),
      });
    }
  }

  return (
    <>
      <Scanner format="qr" hint={t('classmates.scan.hint')} onScan={handleScan} />
      {error && (
        <Banner tone="red" title={t(`classmates.scan.${error}`, { max: MAX_CLASSMATE_COUNT })} />
      )}
    </>
  );
}
