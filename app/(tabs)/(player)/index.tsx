export { PlayerScreen as default } from '../../../src/features/player/screens/PlayerScreen';
