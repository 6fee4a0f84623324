import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, type DestinationId } from '@/shared/navigation/destinations';
import { PINNABLE_IDS } from '@/shared/navigation/pinnableIds';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { setPinned, usePinIds } from '../data/pins';

export function PinsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const pinIds = usePinIds();
  const getTitle = (id: DestinationId): string => t(destinations[id].titleKey);
  // Ordered once, so that a row does not move when it is toggled.
  const [rowIds] = useState(() => {
    const collator = new Intl.Collator(i18n.language);
    const unpinnedIds = PINNABLE_IDS.filter(id => !pinIds.includes(id));
    return [
      ...pinIds,
      ...unpinnedIds.sort((first, second) => collator.compare(getTitle(first), getTitle(second))),
    ];
  });

  return (
    <Sheet title={t('tablet.pins.edit')} onClose={onClose}>
      <Text color="soft">{t('tablet.pins.hint')}</Text>
      <RowGroup>
        {rowIds.map(id => (
          <CheckRow
            key={id}
            icon={destinations[id].icon}
            tone={destinations[id].tone}
            title={getTitle(id)}
            isChecked={pinIds.includes(id)}
            onChange={isPinned => runAction(setPinned(runtime, id, isPinned))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
