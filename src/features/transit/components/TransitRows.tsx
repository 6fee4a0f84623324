import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { setRoutePinned, usePinnedRouteIds } from '../data/pins';
import { describeOption, describeStop } from '../model/describeOption';
import type { TransitOption } from '../model/options';

interface RowOptions {
  canPin?: boolean;
  /** Omits the stop and its icon, for rows under a heading that names the stop. */
  isCompact?: boolean;
}

function PinButton({ routeId, title }: { routeId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isPinned = usePinnedRouteIds().includes(routeId);
  return (
    <IconButton
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      color={isPinned ? 'accent' : 'quiet'}
      label={t(isPinned ? 'transit.unpin' : 'transit.pin', { title })}
      onPress={() => runAction(setRoutePinned(runtime, routeId, !isPinned))}
    />
  );
}

function TransitRow({
  option,
  canPin,
  isCompact,
}: RowOptions & { option: TransitOption }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const { title, icon, tone, value, caption, note, color } = describeOption(option, useNow());
  const hasRouteBadge = isCompact && !isStacked && option.mode !== 'bike';
  const align = isStacked ? 'left' : 'right';

  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      tone={tone}
      leading={
        hasRouteBadge && (
          <Column style={{ minWidth: 52, maxWidth: '30%' }}>
            <Badge tone={tone} label={localizeText(option.route)} />
          </Column>
        )
      }
      title={hasRouteBadge ? t('transit.toward', { destination: localizeText(option.to) }) : title}
      subtitle={[!isCompact && describeStop(option), note]
        .filter(Boolean)
        .join(option.mode === 'bike' ? ' · ' : '\n')}
      accessory={canPin && <PinButton routeId={option.id} title={title} />}
      trailing={
        <Column style={!isStacked && { maxWidth: '36%' }}>
          {value !== undefined && (
            <Text variant="section" color={color} align={align} isTabular>
              {value}
            </Text>
          )}
          <Text variant="caption" color="quiet" align={align}>
            {caption}
          </Text>
        </Column>
      }
    />
  );
}

export function TransitRows({
  options,
  ...rowOptions
}: RowOptions & { options: TransitOption[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {options.map(option => (
        <TransitRow key={option.id} option={option} {...rowOptions} />
      ))}
      {options.length === 0 && (
        <ListRow
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('transit.unavailable')}
          subtitle={t('transit.unavailableHint')}
        />
      )}
    </RowGroup>
  );
}
