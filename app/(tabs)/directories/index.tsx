export { LibraryRootScreen as default } from '../../../src/features/library/screens/LibraryRootScreen';
