export { RootLayout as default } from '../src/features/navigation/screens/RootLayout';
