import { memoize } from 'es-toolkit/function';
import i18next, { type i18n, type ParseKeys, type TFunction, type TOptions } from 'i18next';
import { createContext, use, useMemo, useSyncExternalStore, type ReactNode } from 'react';

interface Translator {
  t: TFunction;
  i18n: i18n;
}

const I18nContext = createContext<Translator>({ t: i18next.t, i18n: i18next });

function subscribeToLanguage(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}

/** Looks each text without parameters up once. */
function createTranslator(language: string): Translator {
  const translate = i18next.getFixedT(language);
  const getText = memoize((key: ParseKeys) => translate(key));
  const t = (key: ParseKeys, options?: TOptions): string =>
    options ? translate(key, options) : getText(key);
  return { t: t as TFunction, i18n: i18next };
}

/** One subscription for the app. react-i18next's hook clones the instance in every component. */
export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useSyncExternalStore(subscribeToLanguage, () => i18next.language);
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nContext value={translator}>{children}</I18nContext>;
}

/** Re-renders when the language changes. */
export function useTranslation(): Translator {
  return use(I18nContext);
}
