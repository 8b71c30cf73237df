import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { TabStackLayout } from './TabStackLayout';

export { tabStackSettings } from './TabStackLayout';

/** Identifies each directory screen by its directory, so that the stack holds it once. */
export function DirectoryStackLayout(): ReactNode {
  return (
    <TabStackLayout>
      <Stack.Screen name="index" />
      <Stack.Screen name="browse" dangerouslySingular={(_name, params) => String(params.id)} />
    </TabStackLayout>
  );
}
