export { redirectSystemPath } from '../src/features/navigation/redirectSystemPath';
