import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { AppRoot } from '../src/AppRoot';
import { startPreview } from './preview/startPreview';

const services = startPreview(new URLSearchParams(window.location.search));

// A web page needs a main landmark and a title, which the phone's window provides by itself.
registerRootComponent(() => (
  <View role="main" style={{ flex: 1 }}>
    <h1 style={{ position: 'absolute', opacity: 0, pointerEvents: 'none' }}>Foldtone preview</h1>
    <AppRoot services={services} />
  </View>
));
