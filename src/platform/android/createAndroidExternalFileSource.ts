import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { isFileUri } from '../../lib/isFileUri';
import type { ExternalFileSource } from '../ExternalFileSource';

export function createAndroidExternalFileSource(): ExternalFileSource {
  return {
    addFileListener(listener) {
      /** `getLinkingURL` holds the data of the latest intent until it is cleared. */
      function consumeLinkingUrl(): void {
        const uri = Linking.getLinkingURL();
        if (!uri || !isFileUri(uri)) return;
        Linking.clearInitialURL();
        listener(uri);
      }

      consumeLinkingUrl();
      const subscriptions = [
        Linking.addEventListener('url', consumeLinkingUrl),
        // No `url` event is sent when the intent creates the activity in a running process.
        AppState.addEventListener('change', consumeLinkingUrl),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
