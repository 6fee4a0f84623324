import { useNavigation } from '@react-navigation/native';
import { difference, union } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { Column } from '@/shared/design-system/Layout';
import { ListScreen } from '@/shared/design-system/ListScreen';
import { Text } from '@/shared/design-system/Text';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { importPhotos } from '../data/importPhotos';
import type { ImportGroup } from '../model/filing';
import { ImportGroupSection } from './ImportGroupSection';

interface ImportReviewProps {
  /** Shrinks as photos are imported, which shows the progress. */
  groups: ImportGroup[];
  banner: ReactNode;
}

function countPhotos(groups: ImportGroup[]): number {
  return groups.flatMap(group => group.photos).length;
}

export function ImportReview({ groups, banner }: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isImporting, setIsImporting] = useState(false);
  const selectedGroups = groups.map(({ meeting, photos }) => ({
    meeting,
    photos: photos.filter(({ id }) => !excludedIds.includes(id)),
  }));
  const selectedCount = countPhotos(selectedGroups);

  function selectPhotos(ids: string[], isSelected: boolean): void {
    if (isImporting) return;
    setExcludedIds(isSelected ? difference(excludedIds, ids) : union(excludedIds, ids));
  }

  async function importSelection(): Promise<void> {
    setIsImporting(true);
    const { importedCount, unreadableCount } = await importPhotos(runtime, selectedGroups).finally(
      () => setIsImporting(false),
    );
    if (unreadableCount > 0) {
      showToast({
        message: t('folders.import.unreadable', { count: unreadableCount }),
        isError: true,
      });
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    if (importedCount > 0)
      showToast({ message: t('folders.import.imported', { count: importedCount }) });
  }

  const header = (
    <>
      <Column gap={4}>
        <Text role="heading" variant="title">
          {t('folders.import.found', { count: countPhotos(groups) })}
        </Text>
        <Text color="quiet">{t('folders.import.reviewHint')}</Text>
      </Column>
      {banner}
      <Button
        label={
          selectedCount > 0
            ? t('folders.import.confirm', { count: selectedCount })
            : t('common.done')
        }
        isBusy={isImporting}
        onPress={() => runAction(importSelection())}
      />
    </>
  );
  return (
    <ListScreen
      title={t('folders.import.title')}
      header={header}
      data={groups}
      keyExtractor={group => group.meeting.id}
      renderItem={({ item }) => (
        <ImportGroupSection group={item} excludedIds={excludedIds} onSelect={selectPhotos} />
      )}
    />
  );
}
