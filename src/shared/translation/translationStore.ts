import { createStore, useStore, type StoreApi } from 'zustand';
import type { Runtime } from '../runtime/createRuntime';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { useRuntime } from '../runtime/RuntimeContext';

/** The state of the two models that a target language needs. */
export type ModelStatus = 'missing' | 'downloading' | 'failed' | 'ready';

interface TranslationState {
  /** A language is absent until its models have been checked. */
  statusByLanguage: Partial<Record<string, ModelStatus>>;
  downloadFraction: number;
  /** Applies to every screen, until the next launch. */
  showsOriginal: boolean;
}

const INITIAL_STATE: TranslationState = {
  statusByLanguage: {},
  downloadFraction: 0,
  showsOriginal: false,
};

export const getTranslationStore = memoizeByKey<Runtime, StoreApi<TranslationState>>(() =>
  createStore(() => INITIAL_STATE),
);

export function useTranslationState<Value>(select: (state: TranslationState) => Value): Value {
  return useStore(getTranslationStore(useRuntime()), select);
}
