import {
  FITNESS_TESTS,
  fitnessNorms,
  type FitnessAge,
  type FitnessTest,
  type Sex,
} from '@nextbell/contract/campus/fitnessNorms';
import { parseDecimal, parseRunTime } from './parseInput';

/** From lowest to highest. */
export const FITNESS_BANDS = ['needsWork', 'average', 'bronze', 'silver', 'gold'] as const;
export type FitnessBand = (typeof FITNESS_BANDS)[number];

export interface FitnessInputs {
  sex: Sex;
  age: FitnessAge;
  results: Partial<Record<FitnessTest, string>>;
}

/** Null if the result of `test` is blank or invalid. */
export function getBand(
  { sex, age, results }: FitnessInputs,
  test: FitnessTest,
): FitnessBand | null {
  const text = results[test] ?? '';
  const result = test === 'run' ? parseRunTime(text) : parseDecimal(text);
  if (result === null) return null;
  const reachedThresholds = fitnessNorms[sex][test][age].filter(threshold =>
    test === 'run' ? result <= threshold : result >= threshold,
  );
  return FITNESS_BANDS[reachedThresholds.length] ?? null;
}

export function listBands(inputs: FitnessInputs): FitnessBand[] {
  return FITNESS_TESTS.flatMap(test => getBand(inputs, test) ?? []);
}

export function findLowestBand(bands: FitnessBand[]): FitnessBand | null {
  return FITNESS_BANDS.find(band => bands.includes(band)) ?? null;
}
