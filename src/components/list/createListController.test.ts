import { createListController } from './createListController';

const ROW_HEIGHT = 64;

/** 100 rows, of which the first 10 are visible. */
function createFixture(overrides = {}) {
  const list = {
    itemCount: 100,
    getKey: (index) => (index >= 0 && index < list.itemCount ? `key${index}` : undefined),
    isFocusable: () => true,
    getRowBounds: (index) => ({ y: index * ROW_HEIGHT, height: ROW_HEIGHT }),
    getVisibleBounds: () => ({ y: 0, height: 10 * ROW_HEIGHT }),
    scrollToRow: jest.fn(),
    leaveList: jest.fn(),
    onMove: jest.fn(),
    onRemove: jest.fn(),
    ...overrides,
  };
  const controller = createListController();
  controller.setList(list);
  return { list, controller, getFocusRequest: () => controller.store.getState().focusRequest };
}

test.each([
  [3, 1, 13],
  [30, -1, 20],
  [95, 1, 99],
  [3, -1, 0],
])(
  'focusRowByPage from index %i in direction %i focuses index %i',
  (index, direction, expected) => {
    const { controller, getFocusRequest } = createFixture();

    controller.focusRowByPage(index, direction);

    expect(getFocusRequest()).toEqual({ itemKey: `key${expected}`, index: expected });
  },
);

test('focusFirstRow skips a section heading at index 0', () => {
  const { controller, getFocusRequest } = createFixture({ isFocusable: (index) => index > 0 });

  controller.focusFirstRow();

  expect(getFocusRequest().index).toBe(1);
});

test('focusLastRow scrolls to the last row', () => {
  const { list, controller } = createFixture();

  controller.focusLastRow();

  expect(list.scrollToRow).toHaveBeenCalledWith(99);
});

test('revealRow does not scroll for a fully visible row', () => {
  const { list, controller } = createFixture();

  controller.revealRow(9);

  expect(list.scrollToRow).not.toHaveBeenCalled();
});

test('moveRow requests focus for the moved item at its new index', () => {
  const { list, controller, getFocusRequest } = createFixture();

  controller.moveRow(4, 1);

  expect(list.onMove).toHaveBeenCalledWith(4, 5);
  expect(getFocusRequest()).toEqual({ itemKey: 'key4', index: 5 });
});

test.each([
  [0, -1],
  [99, 1],
])('moveRow at index %i in direction %i has no effect', (index, direction) => {
  const { list, controller } = createFixture();

  controller.moveRow(index, direction);

  expect(list.onMove).not.toHaveBeenCalled();
});

test('removeRow requests focus for the next item at the freed index', () => {
  const { controller, getFocusRequest } = createFixture();

  controller.removeRow(4);

  expect(getFocusRequest()).toEqual({ itemKey: 'key5', index: 4 });
});

test('removeRow of the last row requests focus for the previous item', () => {
  const { controller, getFocusRequest } = createFixture();

  controller.removeRow(99);

  expect(getFocusRequest()).toEqual({ itemKey: 'key98', index: 98 });
});

test('removeRow of the only row requests no focus', () => {
  const { list, controller, getFocusRequest } = createFixture({ itemCount: 1 });

  controller.removeRow(0);

  expect(list.onRemove).toHaveBeenCalledWith(0);
  expect(getFocusRequest()).toBeNull();
});
