import i18next, { type i18n, type TFunction } from 'i18next';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';

interface Translator {
  t: TFunction;
  i18n: i18n;
}

const I18nContext = createContext<Translator>({ t: i18next.t, i18n: i18next });

/** Calls react-i18next's hook once, because each call clones the instance and subscribes to it. */
export function I18nProvider({ children }: { children: ReactNode }): ReactNode {
  return <I18nContext value={useI18next()}>{children}</I18nContext>;
}

/** Re-renders when the language changes. */
export function useTranslation(): Translator {
  return use(I18nContext);
}
