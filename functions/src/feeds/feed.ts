import type { Context } from '../handler';
import { loadOptional } from '../http/loadOptional';
import { createResourceLoader } from '../http/publicResource';
import { requireSetting } from '../settings';

/** The returned loader resolves to null if the setting `urlSettingName` is empty or the feed fails. */
export function defineFeed<Value>(
  urlSettingName: string,
  ttlMs: number,
  parse: (body: Buffer) => Value,
  { allowStale = true } = {},
): (context: Context) => Promise<Value | null> {
  const loadResource = createResourceLoader(parse, { ttlMs, allowStale });
  return async context => {
    const { settings } = context;
    if (!settings[urlSettingName]) return null;
    return loadOptional(context, urlSettingName, () =>
      loadResource(settings, requireSetting(settings, urlSettingName)),
    );
  };
}
