export { LibraryDirectoryScreen as default } from '../../../src/features/library/screens/LibraryDirectoryScreen';
