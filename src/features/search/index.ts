export { ShortcutTiles } from './components/ShortcutTiles';
