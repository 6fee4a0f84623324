import DataLoader from 'dataloader';
import type { Runtime } from '../runtime/createRuntime';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { createSerialQueue } from '../runtime/serialQueue';
import { containsChinese, needsTranslation, SOURCE_LANGUAGE } from './languages';
import { getTranslationCacheRecord, mergeTranslations, type Translations } from './records';
import { getTranslationStore } from './translationStore';

/** Each batch causes one cache write and one render. */
const MAX_BATCH_SIZE = 12;

/** Translates each line and each joined detail on its own, so that the separators survive. */
async function translateSegments(
  { device }: Runtime,
  language: string,
  text: string,
): Promise<string> {
  let translation = '';
  for (const segment of text.split(/(\n| · )/)) {
    translation += needsTranslation(segment, language)
      ? await device.translator.translateText(segment, SOURCE_LANGUAGE, language)
      : segment;
  }
  return translation;
}

/** Returns null for each text that could not be translated. */
async function translateBatch(
  runtime: Runtime,
  language: string,
  texts: readonly string[],
): Promise<(string | null)[]> {
  const cacheRecord = getTranslationCacheRecord(language);
  const added: Translations = {};
  for (const text of texts) {
    const translation = await translateSegments(runtime, language, text).catch(() => '');
    if (translation.trim() !== '') added[text] = translation;
  }
  if (Object.keys(added).length > 0) {
    const cached = await runtime.records.load(cacheRecord);
    await runtime.records.cache(cacheRecord, mergeTranslations(cached, added));
  }
  return texts.map(text => added[text] ?? null);
}

type TranslationLoader = DataLoader<string, string | null>;

const getLoaders = memoizeByKey<Runtime, Map<string, TranslationLoader>>(() => new Map());

function getLoader(runtime: Runtime, language: string): TranslationLoader {
  const existingLoader = getLoaders(runtime).get(language);
  if (existingLoader) return existingLoader;
  const enqueueBatch = createSerialQueue();
  const loader: TranslationLoader = new DataLoader(
    texts => enqueueBatch(() => translateBatch(runtime, language, texts)),
    { maxBatchSize: MAX_BATCH_SIZE },
  );
  getLoaders(runtime).set(language, loader);
  return loader;
}

/**
 * Translates and caches `texts`. The result omits a text that has no Chinese, that failed, or that
 * is not cached while the models are not ready.
 */
export async function translateTexts(
  runtime: Runtime,
  language: string,
  texts: readonly string[],
): Promise<Translations> {
  const cached = await runtime.records.load(getTranslationCacheRecord(language));
  const isReady = getTranslationStore(runtime).getState().statusByLanguage[language] === 'ready';
  const loader = getLoader(runtime, language);
  const translations: Translations = {};

  async function resolveText(text: string): Promise<void> {
    let translation = cached[text] ?? null;
    if (translation === null && isReady) {
      translation = await loader.load(text);
      // The loader only merges concurrent requests, so that a failed text can be retried.
      loader.clear(text);
    }
    if (translation !== null) translations[text] = translation;
  }

  await Promise.all(texts.filter(containsChinese).map(resolveText));
  return translations;
}
