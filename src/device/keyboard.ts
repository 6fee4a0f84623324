export interface KeyCommand {
  /** A lower-case letter, a digit, `,` or `[`, pressed with the modifier. Unique across menus. */
  key: string;
  title: string;
  onTrigger: () => void;
}

export interface CommandMenu {
  title: string;
  commands: KeyCommand[];
}

export interface HardwareKeyboard {
  /** The modifier of every shortcut, as printed on its key. */
  modifierLabel: string;
  /**
   * Fills the iPad's menu bar or Android's shortcut list, and handles the shortcuts. Call the
   * returned function, which removes them, before registering again.
   */
  registerMenus(menus: CommandMenu[]): () => void;
}

export interface KeyboardServices {
  keyboard: HardwareKeyboard;
}

export function findCommand(menus: CommandMenu[], key: string): KeyCommand | undefined {
  return menus.flatMap(menu => menu.commands).find(command => command.key === key);
}
