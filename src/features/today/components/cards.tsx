import type { ComponentType, ReactNode } from 'react';
import { ExamCountdownCard } from '@/features/exams';
import { HighlightsCard } from '@/features/highlights';
import { PinnedRoutesCard, TransitCard } from '@/features/transit';
import { WeatherCard } from '@/features/weather';
import { DestinationTiles } from '@/shared/navigation/DestinationTiles';
import type { CardId } from '../model/cardLayout';
import { ClassListCard } from './ClassListCard';
import type { TodayCardProps } from './StatusCard';

function ShortcutsCard(): ReactNode {
  return <DestinationTiles ids={['transit', 'weather', 'reminders', 'arrange']} />;
}

export const cardComponents: Record<CardId, ComponentType<TodayCardProps>> = {
  shortcuts: ShortcutsCard,
  classes: ClassListCard,
  exams: ExamCountdownCard,
  highlights: HighlightsCard,
  pinnedRoutes: PinnedRoutesCard,
  weather: WeatherCard,
  transit: TransitCard,
};
