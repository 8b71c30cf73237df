export { ImportReportScreen as default } from '../../../src/features/playlists/screens/ImportReportScreen';
