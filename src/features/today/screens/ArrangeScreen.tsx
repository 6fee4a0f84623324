import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import { Button } from '@/shared/design-system/Button';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { ArrangeRow } from '../components/ArrangeRow';
import { cardLayoutRecord, listOrderedCards, type CardId } from '../model/cardLayout';

function renderRow({ item }: { item: CardId }): ReactElement {
  return <ArrangeRow id={item} />;
}

export function ArrangeScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, records } = useRuntime();
  const layout = useRecord(cardLayoutRecord);
  const cardIds = useMemo(() => listOrderedCards(layout), [layout]);

  function resetLayout(): void {
    runAction(records.patch(cardLayoutRecord, cardLayoutRecord.initialValue), {
      message: t('today.arrange.resetDone'),
      undo: () => records.patch(cardLayoutRecord, layout),
    });
  }

  return (
    <GestureHandlerRootView>
      <Screen title={t('today.arrange.action')}>
        <Text color="quiet">{t('today.arrange.hint')}</Text>
        <Deferred>
          <Sortable.Grid
            customHandle
            columns={1}
            rowGap={8}
            activeItemScale={1.03}
            overDrag="vertical"
            data={cardIds}
            renderItem={renderRow}
            onDragStart={() => device.system.playHaptic()}
            onDragEnd={({ data: order }) => runAction(records.patch(cardLayoutRecord, { order }))}
          />
          <Button
            variant="secondary"
            icon="refresh-outline"
            label={t('today.arrange.reset')}
            onPress={resetLayout}
          />
        </Deferred>
      </Screen>
    </GestureHandlerRootView>
  );
}
