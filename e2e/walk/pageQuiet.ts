// Runs inside the page. Sound and animation change nothing that the walk checks, and would take much of its time.

export function installQuiet() {
  HTMLMediaElement.prototype.play = async () => {};

  const still = new CSSStyleSheet();
  // A sheet waits for its animation to end, so it still needs one.
  still.replaceSync(`* {
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
    transition: none !important;
    caret-color: transparent !important;
  }`);
  document.adoptedStyleSheets.push(still);

  // A frame that asks for the next one is a step of an animation, such as a toast's. Those get a quarter of their frames.
  const [realFrame, realCancel] = [requestAnimationFrame, cancelAnimationFrame];
  let isInFrame = false;
  function draw(run: FrameRequestCallback) {
    isInFrame = true;
    run(performance.now());
    isInFrame = false;
  }
  // Timers and frames count their ids apart, so a timer's is given as a negative one.
  window.requestAnimationFrame = run => (isInFrame ? -window.setTimeout(draw, 64, run) : realFrame(() => draw(run)));
  window.cancelAnimationFrame = id => (id < 0 ? clearTimeout(-id) : realCancel(id));
}
