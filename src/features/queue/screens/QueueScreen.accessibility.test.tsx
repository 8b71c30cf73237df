import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { focusControl } from '../../../../tests/support/focusControl';
import { ListContainer } from '../../../components/list/ListContainer';
import { renderQueue } from '../testing/renderQueue';

/** Under Jest a view's ref is its component instance, so the rendered tree tells its row. */
function getFocusedRowLabel(app) {
  const view = app.platform.keyboardInput.getFocusedView();
  const cell = screen.UNSAFE_root.find((node) => node.instance === view);
  return cell.findAll((node) => node.props.accessibilityActions)[0].props.label;
}

function performAction(app, title, actionName) {
  return app.runAction(() =>
    fireEvent(app.getRow(title), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

describe('screen reader', () => {
  test('opening the Queue focuses the current row', async () => {
    const app = await renderQueue();

    expect(getFocusedRowLabel(app)).toMatch(/^Copper Sky/);
  });

  test.each([
    ['Cast Off', ['Options', 'Move down', 'Remove']],
    ['Signal Lamp', ['Options', 'Move up', 'Move down', 'Remove']],
    ['Late Ferry', ['Options', 'Move up', 'Remove']],
  ])('the row %s has the actions %j', async (title, expectedLabels) => {
    const app = await renderQueue();

    const labels = app.getRow(title).props.accessibilityActions.map(({ label }) => label);

    expect(labels).toEqual(expectedLabels);
  });

  test('the moveUp action moves the item and announces its position', async () => {
    const app = await renderQueue();

    await performAction(app, 'Signal Lamp', 'moveUp');

    expect(app.getQueuedTitles()[2]).toBe('Signal Lamp');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Moved to position 3 of 6',
    );
  });

  test('the remove action removes the item and focuses the next row', async () => {
    const app = await renderQueue();

    await performAction(app, 'Signal Lamp', 'remove');

    expect(app.getQueuedTitles()).not.toContain('Signal Lamp');
    expect(getFocusedRowLabel(app)).toMatch(/^Slack Water/);
  });

  test('an options sheet traps focus until it closes', async () => {
    const app = await renderQueue();

    await performAction(app, 'Signal Lamp', 'options');
    expect(app.platform.keyboardInput.getFocusTrapCount()).toBe(1);
    await app.pressKey('Escape');

    expect(app.platform.keyboardInput.getFocusTrapCount()).toBe(0);
  });
});

describe('keyboard, with focus on the fourth row', () => {
  async function renderFocusedQueue() {
    const app = await renderQueue();
    const list = screen.UNSAFE_getByType(ListContainer).children[0];
    const layout = { x: 0, y: 0, width: 390, height: 2 * 64 };
    await app.runAction(() => fireEvent(list, 'layout', { nativeEvent: { layout } }));
    await focusControl(app.getRow('Signal Lamp'));
    return app;
  }

  test.each([
    ['Home', 'Cast Off'],
    ['End', 'Late Ferry'],
    ['PageUp', 'Copper Sky'],
    ['PageDown', 'Late Ferry'],
  ])('%s in a viewport of two rows focuses %s', async (key, expectedTitle) => {
    const app = await renderFocusedQueue();

    await app.pressKey(key);

    expect(getFocusedRowLabel(app)).toContain(expectedTitle);
  });

  test.each([
    ['Alt+ArrowUp', 2],
    ['Alt+ArrowDown', 4],
  ])('%s moves the item to index %i, where it keeps focus', async (key, expectedIndex) => {
    const app = await renderFocusedQueue();

    await app.pressKey(key);

    expect(app.getQueuedTitles()[expectedIndex]).toBe('Signal Lamp');
    expect(getFocusedRowLabel(app)).toMatch(/^Signal Lamp/);
  });

  test('Delete removes the item, and Ctrl+Z restores it', async () => {
    const app = await renderFocusedQueue();

    await app.pressKey('Delete');
    expect(app.getQueuedTitles()).not.toContain('Signal Lamp');
    await app.pressKey('Ctrl+Z');

    expect(app.getQueuedTitles()[3]).toBe('Signal Lamp');
  });

  test.each(['ContextMenu', 'Shift+F10'])('%s opens the options', async (key) => {
    const app = await renderFocusedQueue();

    await app.pressKey(key);

    expect(screen.getByLabelText('Add to list')).toBeTruthy();
  });

  test('F6 moves focus past the list', async () => {
    const app = await renderFocusedQueue();

    await app.pressKey('F6');

    expect(app.platform.keyboardInput.getSkippedContainer()).not.toBeNull();
  });
});

test('Delete is not consumed while no row has focus', async () => {
  const app = await renderQueue();

  expect(app.platform.keyboardInput.pressKey('Delete')).toBe(false);
});
