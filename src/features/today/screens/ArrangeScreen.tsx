import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '@/shared/design-system/Button';
import { Screen } from '@/shared/design-system/Screen';
import { SortableList } from '@/shared/design-system/SortableList';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { EMPTY_CARD_ORDER, updateCardList, useCardList, type CardOrder } from '@/shared/sync';
import { ArrangeRow } from '../components/ArrangeRow';
import { listOrderedCards, type CardId } from '../model/cardLayout';

function renderRow({ item }: { item: CardId }): ReactElement {
  return <ArrangeRow id={item} />;
}

export function ArrangeScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const layout = useCardList('today') ?? EMPTY_CARD_ORDER;
  const cardIds = useMemo(() => listOrderedCards(layout), [layout]);
  const saveLayout = (fields: Partial<CardOrder>): Promise<void> =>
    updateCardList(runtime, 'today', () => fields);

  function resetLayout(): void {
    runAction(saveLayout(EMPTY_CARD_ORDER), {
      message: t('today.arrange.resetDone'),
      undo: () => saveLayout(layout),
    });
  }

  return (
    <GestureHandlerRootView>
      <Screen title={t('today.arrange.action')}>
        <Text color="quiet">{t('today.arrange.hint')}</Text>
        <Deferred>
          <SortableList
            items={cardIds}
            renderItem={renderRow}
            onReorder={order => runAction(saveLayout({ order }))}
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
