import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useCommandMenus } from '../data/useCommandMenus';

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { keyboard } = useRuntime().device;
  const menus = useCommandMenus();
  return (
    <Sheet title={t('tablet.shortcuts')} onClose={onClose}>
      {menus.map(menu => (
        <Section key={menu.title} title={menu.title}>
          <RowGroup>
            {menu.commands.map(({ key, title, onTrigger }) => (
              <ListRow
                key={key}
                title={title}
                trailing={
                  <Badge tone="neutral" label={`${keyboard.modifierLabel} ${key.toUpperCase()}`} />
                }
                onPress={() => {
                  onClose();
                  onTrigger();
                }}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}
