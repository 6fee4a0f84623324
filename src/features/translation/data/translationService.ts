import { debounce } from 'es-toolkit/function';
import i18next from 'i18next';
import { shallow } from 'zustand/shallow';
import { loadSchedule } from '@/features/schedule';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Service } from '@/shared/runtime/service';
import { getTargetLanguage } from '@/shared/translation/languages';
import { checkModels } from '@/shared/translation/models';
import {
  isTranslationEnabledRecord,
  translatedCourseNamesRecord,
  type Translations,
} from '@/shared/translation/records';
import { translateTexts } from '@/shared/translation/translateTexts';
import { getTranslationStore } from '@/shared/translation/translationStore';

const UPDATE_DEBOUNCE_MS = 100;

async function translateCourseNames(runtime: Runtime): Promise<Translations> {
  const language = getTargetLanguage(i18next.language);
  if (language === null || getTranslationStore(runtime).getState().showsOriginal) return {};
  if (!(await runtime.records.load(isTranslationEnabledRecord))) return {};
  const { courses } = await loadSchedule(runtime);
  const names = courses.filter(course => course.nameEn === null).map(course => course.name);
  return translateTexts(runtime, language, names);
}

async function updateCourseNames(runtime: Runtime): Promise<void> {
  const names = await translateCourseNames(runtime);
  if (shallow(names, runtime.records.get(translatedCourseNamesRecord))) return;
  await runtime.records.cache(translatedCourseNamesRecord, names);
}

async function checkActiveModels(runtime: Runtime): Promise<void> {
  const language = getTargetLanguage(i18next.language);
  // If the check fails, content stays in the original and the switch in Settings can retry.
  if (language !== null) await checkModels(runtime, language).catch(() => undefined);
}

/** Keeps the model status and the translated course names current. */
export const translationService: Service = {
  start(runtime) {
    const scheduleUpdate = debounce(() => void updateCourseNames(runtime), UPDATE_DEBOUNCE_MS);
    function handleLanguageChange(): void {
      void checkActiveModels(runtime);
      scheduleUpdate();
    }

    const unsubscribeFromRecords = runtime.records.subscribe(scheduleUpdate);
    const unsubscribeFromStore = getTranslationStore(runtime).subscribe(() => scheduleUpdate());
    i18next.on('languageChanged', handleLanguageChange);
    handleLanguageChange();
    return () => {
      i18next.off('languageChanged', handleLanguageChange);
      unsubscribeFromStore();
      unsubscribeFromRecords();
      scheduleUpdate.cancel();
    };
  },

  async refresh(runtime) {
    await checkActiveModels(runtime);
    await updateCourseNames(runtime);
  },
};
