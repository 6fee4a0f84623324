import { AppError } from '@nextbell/contract';
import type { Runtime } from '../runtime/createRuntime';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { createSerialQueue, type Enqueue } from '../runtime/serialQueue';
import { SOURCE_LANGUAGE } from './languages';
import { isTranslationEnabledRecord } from './records';
import { getTranslationStore, type ModelStatus } from './translationStore';

/** The device downloads one model at a time, and a check must not interleave with a download. */
const getModelQueue = memoizeByKey<Runtime, Enqueue>(createSerialQueue);

function getStatus(runtime: Runtime, language: string): ModelStatus | undefined {
  return getTranslationStore(runtime).getState().statusByLanguage[language];
}

function setStatus(runtime: Runtime, language: string, status: ModelStatus): void {
  getTranslationStore(runtime).setState(({ statusByLanguage }) => ({
    statusByLanguage: { ...statusByLanguage, [language]: status },
  }));
}

async function listMissingModels({ device }: Runtime, language: string): Promise<string[]> {
  const models = [SOURCE_LANGUAGE, language];
  const results = await Promise.all(
    models.map(model => device.translator.isModelDownloaded(model)),
  );
  return models.filter((_, index) => !results[index]);
}

/** Updates the status of `language`. Never downloads. */
export function checkModels(runtime: Runtime, language: string): Promise<void> {
  return getModelQueue(runtime)(async () => {
    const missingModels = await listMissingModels(runtime, language);
    const status = getStatus(runtime, language);
    if (status === 'downloading') return;
    if (missingModels.length === 0) setStatus(runtime, language, 'ready');
    else if (status !== 'failed') setStatus(runtime, language, 'missing');
  });
}

async function downloadMissingModels(runtime: Runtime, language: string): Promise<void> {
  const { network, translator } = runtime.device;
  const missingModels = await listMissingModels(runtime, language);
  for (const [index, model] of missingModels.entries()) {
    // Offline, the system would queue the download indefinitely instead of failing.
    if (!(await network.isOnline()))
      throw new AppError('offline', `Cannot download model ${model}`);
    await translator.downloadModel(model, fraction =>
      getTranslationStore(runtime).setState({
        downloadFraction: (index + fraction) / missingModels.length,
      }),
    );
  }
}

/** Never rejects: a failure sets the status to `failed`. */
export async function downloadModels(runtime: Runtime, language: string): Promise<void> {
  if (getStatus(runtime, language) === 'downloading') return;
  getTranslationStore(runtime).setState({ downloadFraction: 0 });
  setStatus(runtime, language, 'downloading');
  try {
    await getModelQueue(runtime)(() => downloadMissingModels(runtime, language));
    setStatus(runtime, language, 'ready');
  } catch {
    setStatus(runtime, language, 'failed');
  }
}

/** Also turns translation off. */
export async function deleteModels(runtime: Runtime, language: string): Promise<void> {
  await runtime.records.update(isTranslationEnabledRecord, () => false);
  await getModelQueue(runtime)(async () => {
    await runtime.device.translator.deleteModel(language);
    await runtime.device.translator.deleteModel(SOURCE_LANGUAGE);
    setStatus(runtime, language, 'missing');
  });
}
