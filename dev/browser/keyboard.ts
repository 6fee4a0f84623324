import { findCommand, type CommandMenu, type KeyboardServices } from '@/device/keyboard';

const PUNCTUATION_BY_CODE: Partial<Record<string, string>> = { Comma: ',', BracketLeft: '[' };

function registerMenus(menus: CommandMenu[]): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (!event.altKey || event.ctrlKey || event.metaKey || event.repeat) return;
    // Alt changes `event.key` on macOS.
    const key =
      PUNCTUATION_BY_CODE[event.code] ?? event.code.replace(/^(Key|Digit)/, '').toLowerCase();
    const command = findCommand(menus, key);
    if (!command) return;
    event.preventDefault();
    command.onTrigger();
  }

  // Text inputs stop the event from bubbling.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
}

/** Uses Alt, because browsers reserve Ctrl+N and Ctrl+1 to Ctrl+9. */
export const keyboardServices: KeyboardServices = {
  keyboard: { modifierLabel: 'Alt', registerMenus },
};
