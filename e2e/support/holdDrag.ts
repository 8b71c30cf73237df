import type { Locator } from '@playwright/test';

/** Drags from the centre of `target` by `offset`, and leaves the pointer down. */
export async function holdDrag(target: Locator, offset: { x?: number; y?: number }): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target=${target} is not visible`);
  await mouse.down();
  const x = box.x + box.width / 2 + (offset.x ?? 0);
  const y = box.y + box.height / 2 + (offset.y ?? 0);
  await mouse.move(x, y, { steps: 10 });
}
