/** Runs once what has just changed is on screen: a timer lets React render it, and a frame lets the device draw it. */
export function afterDrawing(run: () => void): void {
  setTimeout(() => requestAnimationFrame(() => setTimeout(run)));
}
