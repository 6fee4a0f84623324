import * as z from 'zod/mini';
import { defineCall } from './call';

export const profileSchema = z.object({
  name: z.string(),
  department: z.string(),
  className: z.string(),
  program: z.string(),
  /** Evening extension programs have their own bell times. */
  isEveningProgram: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const getProfileCall = defineCall({
  name: 'getProfile',
  endpoint: 'personal',
  input: z.object({}),
  output: profileSchema,
});
