export { HiddenDirectoriesScreen as default } from '../../../src/features/settings/screens/HiddenDirectoriesScreen';
