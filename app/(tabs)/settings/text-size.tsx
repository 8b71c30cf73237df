export { TextSizeScreen as default } from '../../../src/features/settings/screens/TextSizeScreen';
