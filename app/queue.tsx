export { QueueScreen as default } from '../src/features/queue/screens/QueueScreen';
