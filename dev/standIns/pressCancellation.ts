const MAX_PRESS_DISTANCE = 20;

/** On a phone a swipe cancels the press under it. A browser ends every mouse drag with a click. */
export function cancelPressesAfterDrag(): void {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }: PointerEvent): void {
    start = { x, y };
  }

  function cancelDraggedClick(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (isPointerClick && distance > MAX_PRESS_DISTANCE) event.stopPropagation();
  }

  window.addEventListener("pointerdown", recordStart, { capture: true });
  window.addEventListener("click", cancelDraggedClick, { capture: true });
}
