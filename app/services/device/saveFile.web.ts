// The browser reads the address after `click` has returned.
const KEPT_MS = 60_000;

export async function saveFile(name: `${string}.${'csv' | 'html'}`, content: ArrayBuffer | string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: name.endsWith('.csv') ? 'text/csv' : 'text/html' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
