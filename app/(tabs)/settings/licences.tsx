export { LicencesScreen as default } from '../../../src/features/licences/screens/LicencesScreen';
