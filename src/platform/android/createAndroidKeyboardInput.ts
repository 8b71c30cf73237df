import type { Component } from 'react';
import { findNodeHandle } from 'react-native';

import { KeyboardInputModule } from '../../../modules/system-controls/KeyboardInputModule';
import type { KeyboardInput, KeyCombination, ViewInstance } from '../KeyboardInput';

export function createAndroidKeyboardInput(): KeyboardInput {
  return {
    setConsumedKeys: (keys) => KeyboardInputModule.setConsumedKeys([...keys]),
    addKeyListener(listener) {
      const subscription = KeyboardInputModule.addListener('onKeyPress', ({ key, isRepeat }) =>
        // The module emits only the keys that were passed to setConsumedKeys.
        listener({ key: key as KeyCombination, isRepeat }),
      );
      return () => subscription.remove();
    },
    focusView(view) {
      const viewTag = getViewTag(view);
      if (viewTag !== null) KeyboardInputModule.focusView(viewTag);
    },
    focusViewAfter(container) {
      const viewTag = getViewTag(container);
      if (viewTag !== null) KeyboardInputModule.focusViewAfter(viewTag);
    },
    trapFocus(container) {
      const viewTag = getViewTag(container);
      if (viewTag === null) return () => undefined;
      KeyboardInputModule.addFocusTrap(viewTag);
      return () => KeyboardInputModule.removeFocusTrap(viewTag);
    },
  };
}

/** Null once the view is unmounted. */
function getViewTag(view: ViewInstance): number | null {
  return findNodeHandle(view as Component);
}
