import { MINUTE_MS, toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import { t } from 'i18next';
import type { IconName } from '@/shared/design-system/Icon';
import type { ForegroundColor, Tone } from '@/shared/design-system/tokens';
import { formatMinutes, formatTimestamp, joinDetails, localizeText } from '@/shared/i18n/format';
import type { BikeOption, Departure, TransitOption } from './options';

interface StatusText {
  value?: string;
  caption?: string;
  /** Appended to the row's subtitle. */
  note?: string;
  color: ForegroundColor;
}

export interface OptionText extends StatusText {
  title: string;
  icon: IconName;
  tone: Tone;
}

function formatUpdateTime(updatedAt: Instant, now: Instant): string {
  return t('common.updatedAt', { time: formatTimestamp(updatedAt, toSchoolDate(now)) });
}

function describeDeparture(departure: Departure, now: Instant): StatusText {
  if (departure.kind === 'stale')
    return {
      caption: t('transit.notLive'),
      note: formatUpdateTime(departure.updatedAt, now),
      color: 'quiet',
    };
  if (!('at' in departure))
    return { caption: t(`transit.state.${departure.kind}`), color: 'quiet' };

  const value = toClockTime(departure.at);
  if (departure.kind === 'scheduled') {
    return {
      value,
      caption: t('transit.scheduled'),
      note: departure.isArriving ? t('transit.trainArriving') : undefined,
      color: 'main',
    };
  }
  const minutes = Math.floor((departure.at - now) / MINUTE_MS);
  const caption =
    minutes < 1
      ? t('transit.arriving')
      : t('transit.inDuration', { duration: formatMinutes(minutes) });
  if (departure.kind === 'catchable') return { value, caption, color: 'accent' };
  return { value, caption, note: t(`transit.${departure.kind}`), color: 'quiet' };
}

function describeBikes({ station, isStale, updatedAt }: BikeOption, now: Instant): StatusText {
  const note = formatUpdateTime(updatedAt, now);
  if (isStale) return { caption: t('transit.notLive'), note, color: 'quiet' };
  // A closed station can still report free docks.
  if (!station.isOpen) return { caption: t('transit.stationClosed'), note, color: 'quiet' };
  return {
    value:
      station.bikeCount === null ? undefined : t('transit.bikes', { count: station.bikeCount }),
    caption:
      station.dockCount === null
        ? t('transit.noCount')
        : t('transit.docks', { count: station.dockCount }),
    note,
    color: station.bikeCount === 0 ? 'orange' : 'main',
  };
}

export function describeOption(option: TransitOption, now: Instant): OptionText {
  if (option.mode === 'bike') {
    return {
      ...describeBikes(option, now),
      title: t('transit.bikeStation', { name: localizeText(option.stop.name) }),
      icon: 'bicycle-outline',
      tone: 'yellow',
    };
  }
  return {
    ...describeDeparture(option.departure, now),
    title: t('transit.routeTo', {
      route: localizeText(option.route),
      destination: localizeText(option.to),
    }),
    icon: option.mode === 'bus' ? 'bus-outline' : 'train-outline',
    tone: option.tone,
  };
}

export function describeStop({ mode, stop, walkMinutes }: TransitOption): string {
  return joinDetails(
    mode !== 'bike' && localizeText(stop.name),
    t('transit.walk', { minutes: walkMinutes }),
  );
}
