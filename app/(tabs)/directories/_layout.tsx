export {
  DirectoryStackLayout as default,
  tabStackSettings as unstable_settings,
} from '../../../src/features/navigation/screens/DirectoryStackLayout';
