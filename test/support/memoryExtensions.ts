export function createMemoryExtensions() {
  const extensions = {
    timeline: null,
    currentScreen: null,
    publish: async timeline => void (extensions.timeline = timeline),
    clear: async () => void (extensions.timeline = null),
    setCurrentScreen: screen => void (extensions.currentScreen = screen),
  };
  return extensions;
}
