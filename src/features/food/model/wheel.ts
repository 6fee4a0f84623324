import { normalizeText } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import { buildPath } from '@/shared/navigation/link';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 24;
export const MAX_OPTION_LENGTH = 100;
export const FULL_TURN_DEGREES = 360;
const SPIN_TURN_COUNT = 5;
/** The share of a sector at each edge where the pointer never stops, so that the result is clear. */
const SECTOR_MARGIN = 0.15;

export function cleanOption(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Drops blank, overlong and repeated options: a repeat would double that option's chance. */
export function cleanOptions(texts: string[]): string[] {
  const options = texts
    .map(cleanOption)
    .filter(option => option && option.length <= MAX_OPTION_LENGTH);
  return uniqBy(options, normalizeText).slice(0, MAX_OPTION_COUNT);
}

export type OptionError = 'blank' | 'tooLong' | 'duplicate' | 'full';

/** `option` must be the result of `cleanOption`. */
export function validateOption(options: string[], option: string): OptionError | null {
  if (option === '') return 'blank';
  if (option.length > MAX_OPTION_LENGTH) return 'tooLong';
  if (options.some(other => normalizeText(other) === normalizeText(option))) return 'duplicate';
  return options.length >= MAX_OPTION_COUNT ? 'full' : null;
}

export function buildWheelUrl(options: string[]): string {
  return `nextbell://${buildPath({ id: 'wheel', params: { options: options.join('\n') } })}`;
}

/** Null if the link has no usable option. */
export function parseOptionsParam(param?: string): string[] | null {
  const options = cleanOptions(param?.split('\n') ?? []);
  return options.length > 0 ? options : null;
}

export interface Spin {
  winnerIndex: number;
  /** The clockwise rotation, in degrees, that puts the winner under the pointer at the top. */
  rotation: number;
}

/** Draws the winner uniformly, whatever the wheel's `currentRotation`. Sectors run clockwise. */
export function planSpin(
  optionCount: number,
  currentRotation: number,
  getRandom = Math.random,
): Spin {
  const winnerIndex = Math.floor(getRandom() * optionCount);
  const sectorFraction = SECTOR_MARGIN + getRandom() * (1 - 2 * SECTOR_MARGIN);
  const turnCount = Math.ceil(currentRotation / FULL_TURN_DEGREES) + SPIN_TURN_COUNT;
  return {
    winnerIndex,
    rotation: (turnCount - (winnerIndex + sectorFraction) / optionCount) * FULL_TURN_DEGREES,
  };
}
