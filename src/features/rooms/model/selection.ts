import {
  clockTimeSchema,
  HOUR_MS,
  schoolDateSchema,
  toInstant,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import type { BookingRules } from '@nextbell/contract/campus/library';
import { BOOKING_STEP_MS } from '@nextbell/contract/roomBooking';
import type { DestinationParams } from '@/shared/navigation/destination';

export function roundDownToStep(instant: Instant): Instant {
  return Math.floor(instant / BOOKING_STEP_MS) * BOOKING_STEP_MS;
}

export function roundUpToStep(instant: Instant): Instant {
  return Math.ceil(instant / BOOKING_STEP_MS) * BOOKING_STEP_MS;
}

/** The multiples of `stepMs` from `start` to `end`, both included. */
export function listSteps({ start, end }: Interval, stepMs = BOOKING_STEP_MS): Instant[] {
  const firstStep = Math.ceil(start / stepMs) * stepMs;
  const length = Math.floor((end - firstStep) / stepMs) + 1;
  return Array.from({ length }, (_, index) => firstStep + index * stepMs);
}

/** Every step that a drag touches. The fractions are positions along `range`, in either order. */
export function selectByDrag(range: Interval, fromFraction: number, toFraction: number): Interval {
  const stepStarts = [fromFraction, toFraction].map(fraction => {
    const instant = roundDownToStep(range.start + fraction * (range.end - range.start));
    return Math.min(Math.max(instant, range.start), range.end - BOOKING_STEP_MS);
  });
  return { start: Math.min(...stepStarts), end: Math.max(...stepStarts) + BOOKING_STEP_MS };
}

/**
 * The booking that fits a linked free period, such as 13:10–15:00, within `limits`. It stays inside
 * the period unless that would leave less than the minimum duration.
 */
export function parseLinkedSelection(
  params: DestinationParams,
  rules: BookingRules,
  limits: Interval,
): Interval | null {
  const date = schoolDateSchema.safeParse(params.date).data;
  const startTime = clockTimeSchema.safeParse(params.start).data;
  const endTime = clockTimeSchema.safeParse(params.end).data;
  if (!date || !startTime || !endTime) return null;
  const period = {
    start: Math.max(toInstant(date, startTime), limits.start),
    end: Math.min(toInstant(date, endTime), limits.end),
  };
  if (period.start >= period.end) return null;

  const minDurationMs = rules.minHours * HOUR_MS;
  const start = roundUpToStep(period.start);
  const end = Math.min(roundDownToStep(period.end), start + rules.maxHours * HOUR_MS);
  if (end - start >= minDurationMs) return { start, end };
  const earlierStart = Math.max(roundDownToStep(period.start), roundUpToStep(limits.start));
  return { start: earlierStart, end: earlierStart + minDurationMs };
}
