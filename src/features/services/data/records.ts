import { FITNESS_AGES, FITNESS_TESTS, SEXES } from '@nextbell/contract/campus/fitnessNorms';
import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

/** The text of each field as typed. */
export const tuitionInputsRecord = defineRecord({
  key: 'tuitionInputs',
  version: 1,
  schema: z.record(z.string(), z.string()),
  initialValue: {},
});

export const fitnessInputsRecord = defineRecord({
  key: 'fitnessInputs',
  version: 1,
  schema: z.object({
    sex: z.enum(SEXES),
    age: z.literal(FITNESS_AGES),
    results: z.partialRecord(z.enum(FITNESS_TESTS), z.string()),
  }),
  initialValue: { sex: 'female', age: 20, results: {} },
});
