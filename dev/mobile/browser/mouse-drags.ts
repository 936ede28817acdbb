const MAX_TAP_DISTANCE = 10;

/** Makes a mouse drag behave like a finger's: it drags no image, and it does not end in a click. */
export function treatMouseDragsAsSwipes(): void {
  let startPoint = { x: 0, y: 0 };
  const options = { capture: true };
  window.addEventListener('dragstart', (event) => event.preventDefault(), options);
  window.addEventListener('pointerdown', ({ x, y }) => (startPoint = { x, y }), options);
  window.addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
      // `detail` is 0 for a click from the keyboard or from code.
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    options,
  );
}
