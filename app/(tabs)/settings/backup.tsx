export { BackupScreen as default } from '../../../src/features/backup/screens/BackupScreen';
