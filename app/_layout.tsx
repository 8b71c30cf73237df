export {
  RootLayout as default,
  rootStackSettings as unstable_settings,
} from '../src/features/navigation/screens/RootLayout';
