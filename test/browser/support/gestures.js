const SWIPE_DISTANCE_PX = 140;

export async function swipeLeft(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE_PX, y + height / 2, { steps: 8 });
  await mouse.up();
}
