export { AccentScreen as default } from '../../../src/features/settings/screens/AccentScreen';
