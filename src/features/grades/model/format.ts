function roundToTenth(value: number): number {
  // `toFixed` alone rounds 81.55 down, because its binary value is slightly smaller.
  return Math.round(value * 10 + 1e-9) / 10;
}

export function formatAverage(value: number): string {
  return roundToTenth(value).toFixed(1);
}

/** The difference between the two values as they are displayed. */
export function getDisplayedChange(value: number, previousValue: number): number {
  return roundToTenth(roundToTenth(value) - roundToTenth(previousValue));
}

export function formatChange(change: number, digitCount = 1): string {
  return `${change < 0 ? '▼' : '▲'} ${Math.abs(change).toFixed(digitCount)}`;
}

export const HIDDEN_MARK = '••';
