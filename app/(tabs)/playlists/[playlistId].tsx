export { PlaylistScreen as default } from '../../../src/features/playlists/screens/PlaylistScreen';
