import type { Locator } from "@playwright/test";

const SWIPE_DISTANCE_PX = 140;

/** Drags `row` to the left from its center. */
export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`row ${String(row)} is not visible`);
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE_PX, box.y + box.height / 2, {
    steps: 10,
  });
  await mouse.up();
}
