export { ShortcutsScreen as default } from '../../../src/features/keyboard/screens/ShortcutsScreen';
