// A browser loads its locale data and its fonts at their first use. This uses them while the app's own script is still on its way.
/* global document */
const price = new Intl.NumberFormat(navigator.language, { style: 'currency', currency: 'USD' }).format(0);
const day = new Intl.DateTimeFormat(navigator.language, { weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' }).format(0);
const pen = document.createElement('canvas').getContext('2d');
for (const weight of [400, 600]) {
  pen.font = `${weight} 16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;
  pen.measureText(price + day);
}
