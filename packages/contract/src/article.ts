import * as z from 'zod/mini';
import { defineCall } from './call';

const MAX_URL_LENGTH = 2000;

export const webUrlSchema = z
  .string()
  .check(z.regex(/^https?:\/\/\S+$/i), z.maxLength(MAX_URL_LENGTH));

const textSpanSchema = z.object({
  text: z.string(),
  isBold: z.boolean(),
  url: z.nullable(z.string().check(z.regex(/^(https?|tel|mailto):/))),
});
export type TextSpan = z.infer<typeof textSpanSchema>;
const spansSchema = z.array(textSpanSchema);

/** The app renders these with native views, so a school page's markup and scripts never reach it. */
const articleBlockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['heading', 'paragraph']), spans: spansSchema }),
  z.object({ kind: z.literal('listItem'), marker: z.string(), spans: spansSchema }),
  z.object({ kind: z.literal('image'), url: webUrlSchema, description: z.string() }),
  z.object({ kind: z.literal('table'), rows: z.array(z.array(spansSchema)) }),
]);
export type ArticleBlock = z.infer<typeof articleBlockSchema>;

const articleContentSchema = z.object({
  title: z.string(),
  blocks: z.array(articleBlockSchema),
  attachments: z.array(z.object({ name: z.string(), url: webUrlSchema })),
});
export type ArticleContent = z.infer<typeof articleContentSchema>;

export const getArticleCall = defineCall({
  name: 'getArticle',
  endpoint: 'shared',
  input: z.object({ url: webUrlSchema }),
  output: articleContentSchema,
});
