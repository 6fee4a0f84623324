export type SceneKey = 'campusData' | 'clockOffsetMs' | 'permission';

const STORAGE_PREFIX = 'dev.scene.';

/** A `?key=value` query parameter sets a scene value, which then persists across reloads. */
export function getScene(key: SceneKey): string | null {
  const queryValue = new URLSearchParams(window.location.search).get(key);
  if (queryValue !== null) setScene(key, queryValue);
  return localStorage.getItem(STORAGE_PREFIX + key);
}

export function setScene(key: SceneKey, value: string): void {
  localStorage.setItem(STORAGE_PREFIX + key, value);
}
