export { RadioScreen as default } from '../../../src/features/radio/screens/RadioScreen';
