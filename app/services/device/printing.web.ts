const FRAME_ID = 'printed-page';

/** expo-print would print the app itself here, so the page goes in a frame of its own, where no script can run. */
export async function printPage(html: string): Promise<void> {
  // Some browsers return from `print` while their dialog still reads the frame, so it stays until the next page.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise(loaded => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const sharePage = null;
