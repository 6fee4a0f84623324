import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTranslation } from '../i18n/useTranslation';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecord, useRecordSelector } from '../storage/useRecord';
import { containsChinese, getTargetLanguage } from './languages';
import { getTranslationCacheRecord, isTranslationEnabledRecord } from './records';
import { useTranslationState } from './translationStore';

/** Null if translation is off or the app is in Chinese. */
export function useTargetLanguage(): string | null {
  const { i18n } = useTranslation();
  return useRecord(isTranslationEnabledRecord) ? getTargetLanguage(i18n.language) : null;
}

/** Returns `texts` in order, each replaced by its translation once there is one. For display only. */
export function useTranslatedTexts(texts: readonly string[]): string[] {
  const runtime = useRuntime();
  const targetLanguage = useTargetLanguage();
  const language = useTranslationState(state => (state.showsOriginal ? null : targetLanguage));
  const status = useTranslationState(state => language && state.statusByLanguage[language]);

  /** Undefined if `text` needs a translation that is not cached. */
  function findDisplayText(text: string): string | undefined {
    if (language === null || !containsChinese(text)) return text;
    return runtime.records.get(getTranslationCacheRecord(language))[text];
  }

  const pendingTexts = useRecordSelector(
    useShallow(() => texts.filter(text => findDisplayText(text) === undefined)),
  );
  // Depends on `status`, so that pending texts are requested again when the models become ready.
  useEffect(() => {
    if (language === null || pendingTexts.length === 0) return;
    void import('./translateTexts').then(({ translateTexts }) =>
      translateTexts(runtime, language, pendingTexts),
    );
  }, [runtime, language, pendingTexts, status]);

  return useRecordSelector(useShallow(() => texts.map(text => findDisplayText(text) ?? text)));
}

export function useTranslatedText(text: string): string {
  return useTranslatedTexts([text])[0] ?? text;
}
