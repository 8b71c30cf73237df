export { PlaylistsScreen as default } from '../../../src/features/playlists/screens/PlaylistsScreen';
