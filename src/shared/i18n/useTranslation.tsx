import i18next, { type i18n, type TFunction } from 'i18next';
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

/** One subscription for the app. react-i18next's hook clones the instance in every component. */
export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useSyncExternalStore(subscribeToLanguage, () => i18next.language);
  const translator = useMemo(() => ({ t: i18next.getFixedT(language), i18n: i18next }), [language]);
  return <I18nContext value={translator}>{children}</I18nContext>;
}

/** Re-renders when the language changes. */
export function useTranslation(): Translator {
  return use(I18nContext);
}
