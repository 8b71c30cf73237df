export { EffectsScreen as default } from '../../../src/features/effects/screens/EffectsScreen';
