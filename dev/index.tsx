import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/AppRoot';
import { startPreview } from './preview/startPreview';

const services = startPreview(new URLSearchParams(window.location.search));

registerRootComponent(() => <AppRoot services={services} />);
