import type { IconName } from '../../components/Icon';
import type { TranslationKey } from '../../i18n/TranslationKey';

/** A key whose legend is the same in every language has `text`; an arrow key has an `icon`. */
export type KeyLegend = { text: string } | { labelKey: TranslationKey; icon?: IconName };

export interface Shortcut {
  descriptionKey: TranslationKey;
  /** Pressed together. */
  keys: KeyLegend[];
  alternativeKeys?: KeyLegend[];
}

const CTRL: KeyLegend = { labelKey: 'keyboard.keyCtrl' };
const SHIFT: KeyLegend = { labelKey: 'keyboard.keyShift' };
const ALT: KeyLegend = { text: 'Alt' };
const TAB: KeyLegend = { text: 'Tab' };
const LEFT: KeyLegend = { labelKey: 'keyboard.keyArrowLeft', icon: 'arrow-back' };
const RIGHT: KeyLegend = { labelKey: 'keyboard.keyArrowRight', icon: 'arrow-forward' };
const UP: KeyLegend = { labelKey: 'keyboard.keyArrowUp', icon: 'arrow-up' };
const DOWN: KeyLegend = { labelKey: 'keyboard.keyArrowDown', icon: 'arrow-down' };

export const SHORTCUT_SECTIONS: { titleKey: TranslationKey; shortcuts: Shortcut[] }[] = [
  {
    titleKey: 'keyboard.playbackSection',
    shortcuts: [
      { descriptionKey: 'keyboard.togglePlayback', keys: [{ labelKey: 'keyboard.keySpace' }] },
      { descriptionKey: 'keyboard.seekBackward', keys: [LEFT] },
      { descriptionKey: 'keyboard.seekForward', keys: [RIGHT] },
      { descriptionKey: 'keyboard.previousTrack', keys: [CTRL, LEFT] },
      { descriptionKey: 'keyboard.nextTrack', keys: [CTRL, RIGHT] },
      { descriptionKey: 'keyboard.volumeUp', keys: [UP] },
      { descriptionKey: 'keyboard.volumeDown', keys: [DOWN] },
      { descriptionKey: 'keyboard.toggleShuffle', keys: [{ text: 'S' }] },
      { descriptionKey: 'keyboard.cycleRepeat', keys: [{ text: 'R' }] },
    ],
  },
  {
    titleKey: 'keyboard.navigationSection',
    shortcuts: [
      { descriptionKey: 'keyboard.switchTab', keys: [CTRL, { labelKey: 'keyboard.keyDigits' }] },
      { descriptionKey: 'keyboard.search', keys: [CTRL, { text: 'F' }] },
      { descriptionKey: 'keyboard.goBack', keys: [{ labelKey: 'keyboard.keyEscape' }] },
      { descriptionKey: 'keyboard.focusNext', keys: [TAB] },
      { descriptionKey: 'keyboard.focusPrevious', keys: [SHIFT, TAB] },
      { descriptionKey: 'keyboard.activate', keys: [{ labelKey: 'keyboard.keyEnter' }] },
    ],
  },
  {
    titleKey: 'keyboard.listSection',
    shortcuts: [
      { descriptionKey: 'keyboard.pageUp', keys: [{ labelKey: 'keyboard.keyPageUp' }] },
      { descriptionKey: 'keyboard.pageDown', keys: [{ labelKey: 'keyboard.keyPageDown' }] },
      { descriptionKey: 'keyboard.firstRow', keys: [{ labelKey: 'keyboard.keyHome' }] },
      { descriptionKey: 'keyboard.lastRow', keys: [{ labelKey: 'keyboard.keyEnd' }] },
      { descriptionKey: 'keyboard.moveRowUp', keys: [ALT, UP] },
      { descriptionKey: 'keyboard.moveRowDown', keys: [ALT, DOWN] },
      { descriptionKey: 'keyboard.removeRow', keys: [{ labelKey: 'keyboard.keyDelete' }] },
      {
        descriptionKey: 'keyboard.openOptions',
        keys: [{ labelKey: 'keyboard.keyMenu' }],
        alternativeKeys: [SHIFT, { text: 'F10' }],
      },
      { descriptionKey: 'keyboard.undoRemoval', keys: [CTRL, { text: 'Z' }] },
      { descriptionKey: 'keyboard.leaveList', keys: [{ text: 'F6' }] },
    ],
  },
];
