import { useState, type ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { createItemId, defineSavedKind, useSavedItems } from '@/shared/sync';
import { chatGroupSchema, getUrlHost, type ChatGroup } from '../model/chatGroup';
import { ChatGroupSheet } from './ChatGroupSheet';

const chatGroupKind = defineSavedKind('chatGroup', chatGroupSchema);

function ChatGroupRow({ name, url, onRemove }: ChatGroup & { onRemove?: () => void }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      role="link"
      icon="chatbubbles-outline"
      tone="teal"
      title={name}
      subtitle={getUrlHost(url)}
      trailing={<Badge label={t('clubs.chat.unofficial')} tone="neutral" />}
      accessory={
        onRemove && (
          <IconButton
            icon="close"
            color="quiet"
            label={t('news.remove', { title: name })}
            onPress={onRemove}
          />
        )
      }
      onPress={() => openUrl(url)}
    />
  );
}

export function ChatGroups(): ReactNode {
  const { t } = useTranslation();
  const { chatGroups } = useRuntime().campusData.campusLife;
  const { items, save, remove } = useSavedItems(chatGroupKind);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('clubs.chat.add'), onPress: () => setIsAdding(true) };

  /** Saving a known link renames its group. */
  function saveGroup(group: ChatGroup): Promise<void> {
    const existingItem = items.find(({ snapshot }) => snapshot.url === group.url);
    return save(existingItem?.itemId ?? createItemId(), group);
  }

  return (
    <>
      <Banner
        tone="yellow"
        icon="information-circle-outline"
        title={t('clubs.chat.warning')}
        message={t('clubs.chat.warningHint')}
      />
      {chatGroups.length + items.length === 0 ? (
        <EmptyState
          icon="chatbubbles-outline"
          tone="teal"
          title={t('clubs.chat.empty')}
          message={t('clubs.chat.emptyHint')}
          action={addAction}
        />
      ) : (
        <>
          <RowGroup>
            {items.map(({ itemId, snapshot }) => (
              <ChatGroupRow
                key={itemId}
                {...snapshot}
                onRemove={() =>
                  runAction(remove(itemId), {
                    message: t('news.removed'),
                    undo: () => save(itemId, snapshot),
                  })
                }
              />
            ))}
            {chatGroups.map(({ name, url }) => (
              <ChatGroupRow key={url} name={localizeText(name)} url={url} />
            ))}
          </RowGroup>
          <Button variant="secondary" icon="add" {...addAction} />
        </>
      )}
      {isAdding && <ChatGroupSheet onSave={saveGroup} onClose={() => setIsAdding(false)} />}
    </>
  );
}
