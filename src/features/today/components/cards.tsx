import type { ComponentType } from 'react';
import { ExamCountdownCard } from '@/features/exams';
import { HighlightsCard } from '@/features/highlights';
import { ShortcutTiles } from '@/features/search';
import { PinnedRoutesCard, TransitCard } from '@/features/transit';
import { WeatherCard } from '@/features/weather';
import type { CardId } from '../model/cardLayout';
import { ClassListCard } from './ClassListCard';
import type { TodayCardProps } from './StatusCard';

export const cardComponents: Record<CardId, ComponentType<TodayCardProps>> = {
  shortcuts: ShortcutTiles,
  classes: ClassListCard,
  exams: ExamCountdownCard,
  highlights: HighlightsCard,
  pinnedRoutes: PinnedRoutesCard,
  weather: WeatherCard,
  transit: TransitCard,
};
