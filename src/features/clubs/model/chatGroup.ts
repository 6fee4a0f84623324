import { webUrlSchema } from '@nextbell/contract/article';
import * as z from 'zod/mini';

const MAX_NAME_LENGTH = 100;
/** Printable ASCII, not ending in the punctuation of a surrounding sentence. */
const EMBEDDED_URL_PATTERN = /https?:\/\/[!-~]*[\w/=-]/i;
const SCHEMELESS_URL_PATTERN = /^([\w-]+\.)+[a-z]{2,}(\/[!-~]*)?$/i;

/** Chat apps copy an invitation as a sentence around its link. Returns `input` if it has none. */
function extractInviteUrl(input: string): string {
  const text = input.normalize('NFKC').trim();
  return (
    EMBEDDED_URL_PATTERN.exec(text)?.[0] ??
    (SCHEMELESS_URL_PATTERN.test(text) ? `https://${text}` : input)
  );
}

export const chatGroupSchema = z.object({
  name: z
    .string()
    .check(z.trim(), z.minLength(1, 'required'), z.maxLength(MAX_NAME_LENGTH, 'tooLong')),
  url: z.pipe(z.string().check(z.overwrite(extractInviteUrl)), webUrlSchema),
});
export type ChatGroup = z.infer<typeof chatGroupSchema>;

/** Shown beside a link, so that the student sees where it leads. */
export function getUrlHost(url: string): string {
  const authority = url.split(/[/\\?#]/)[2] ?? '';
  return authority.slice(authority.lastIndexOf('@') + 1);
}
