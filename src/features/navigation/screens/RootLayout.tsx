import { Stack, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme/useTheme';
import { GlobalShortcuts } from '../../keyboard/components/GlobalShortcuts';
import { PlayerDialogHost } from '../../player/components/PlayerDialogHost';
import { RingtonePermissionDialog } from '../../ringtone/components/RingtonePermissionDialog';
import { NavigationThemeProvider } from '../components/NavigationThemeProvider';
import { NoticeSnackbar } from '../components/NoticeSnackbar';
import { SetBottomBarHeightContext } from '../components/SetBottomBarHeightContext';

/** Keeps the tabs under the Queue when a link opens it. */
export const rootStackSettings = { anchor: '(tabs)' };

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isQueueOpen = usePathname() === '/queue';
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  return (
    // An edge-to-edge window is not resized for the soft keyboard, so this view makes the room.
    <KeyboardAvoidingView
      behavior="padding"
      style={{
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      <GlobalShortcuts />
      <View style={{ flex: 1 }}>
        <NavigationThemeProvider>
          <SetBottomBarHeightContext value={setBottomBarHeight}>
            <Portal.Host>
              <PlayerDialogHost>
                <Stack screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="(tabs)" />
                  <Stack.Screen
                    name="queue"
                    options={{ presentation: 'transparentModal', animation: 'none' }}
                  />
                </Stack>
              </PlayerDialogHost>
              <RingtonePermissionDialog />
            </Portal.Host>
          </SetBottomBarHeightContext>
        </NavigationThemeProvider>
        <NoticeSnackbar bottomOffset={isQueueOpen ? insets.bottom : bottomBarHeight} />
      </View>
    </KeyboardAvoidingView>
  );
}
