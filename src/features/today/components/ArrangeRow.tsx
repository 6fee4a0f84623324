import type { ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { setMembership } from '@/shared/collections';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { updateCardList, useCardList, type CardOrder } from '@/shared/sync';
import { moveCard, type CardId } from '../model/cardLayout';

export function ArrangeRow({ id }: { id: CardId }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  const isHidden = useCardList('today')?.hiddenIds.includes(id) ?? false;
  const card = t(`today.cards.${id}`);
  const updateLayout = (change: (layout: CardOrder) => CardOrder): void =>
    runAction(updateCardList(runtime, 'today', change));

  return (
    <RowGroup>
      <Row gap={0} style={styles.row}>
        <Column isFlexible>
          <Sortable.Handle>
            <Row gap={10} style={styles.handle}>
              <Icon name="reorder-three-outline" size={24} color="quiet" />
              <Column isFlexible>
                <Text variant="strong" color={isHidden ? 'quiet' : 'main'}>
                  {card}
                </Text>
                {isHidden && (
                  <Text variant="caption" color="quiet">
                    {t('today.arrange.hidden')}
                  </Text>
                )}
              </Column>
            </Row>
          </Sortable.Handle>
        </Column>
        <IconButton
          icon="chevron-up"
          label={t('today.arrange.moveUp', { card })}
          onPress={() => updateLayout(layout => moveCard(layout, id, -1))}
        />
        <IconButton
          icon="chevron-down"
          label={t('today.arrange.moveDown', { card })}
          onPress={() => updateLayout(layout => moveCard(layout, id, 1))}
        />
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          color={isHidden ? 'quiet' : 'accent'}
          label={t(isHidden ? 'today.arrange.show' : 'today.arrange.hide', { card })}
          onPress={() =>
            updateLayout(layout => ({
              ...layout,
              hiddenIds: setMembership(layout.hiddenIds, id, !isHidden),
            }))
          }
        />
      </Row>
    </RowGroup>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingRight: 4 },
  handle: { minHeight: 56, paddingLeft: 12, paddingVertical: 8 },
}));
