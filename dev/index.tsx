import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { AppRoot } from '../src/AppRoot';
import { startPreview } from './preview/startPreview';

const services = startPreview(new URLSearchParams(window.location.search));

registerRootComponent(() => (
  <View role="main" style={{ flex: 1 }}>
    <AppRoot services={services} />
  </View>
));
