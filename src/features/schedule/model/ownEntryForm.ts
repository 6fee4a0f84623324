import { weekdaySchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import { ownEntrySchema } from '@/shared/schedule/customizations';

const MAX_TEXT_LENGTH = 200;

export const typedTextSchema = z.string().check(
  z.overwrite(text => text.replace(/\s+/g, ' ').trim()),
  z.maxLength(MAX_TEXT_LENGTH, 'tooLong'),
);

export const ownEntryFormSchema = z
  .extend(ownEntrySchema, {
    name: typedTextSchema.check(z.minLength(1, 'required')),
    place: typedTextSchema,
    weekdays: z.array(weekdaySchema).check(z.minLength(1)),
  })
  .check(z.refine(entry => entry.startTime < entry.endTime, { path: ['endTime'] }));
