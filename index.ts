import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/AppRoot';
import { createAndroidPlatform } from './src/platform/android/createAndroidPlatform';
import { registerPlaybackService } from './src/platform/android/registerPlaybackService';
import { createServices } from './src/services/createServices';

const platform = createAndroidPlatform();
const services = createServices(platform);

registerPlaybackService(platform.audioPlayer);
registerRootComponent(() => createElement(AppRoot, { services }));
