export { TrackPickerScreen as default } from '../../../src/features/playlists/screens/TrackPickerScreen';
