export function takeStock(lines) {
  for (const line of lines.filter(({ product }) => product && !product.madeToOrder)) {
    line.held = Math.min(line.units.length, line.product.stock);
    line.product.stock -= line.held;
  }
}

export function returnStock(line, qty = line.held) {
  const returned = Math.min(qty, line.held);
  if (returned > 0) line.product.stock += returned;
  line.held -= returned;
}

/** Takes the picked units off their lines, and returns them. Only what was taken from stock can go back to it. */
export function removeUnits(picks) {
  return picks.flatMap(({ line, qty, restock }) => {
    const units = line.units.splice(0, qty);
    if (restock) returnStock(line, qty);
    line.held = Math.min(line.held, line.units.length);
    return units;
  });
}

/** How much of a product `removeUnits` would put back. */
export function comingBack(picks, product) {
  const shelf = { stock: 0 };
  const own = picks.filter(({ line }) => line.product === product);
  const copies = new Map(own.map(({ line }) => [line, { product: shelf, held: line.held, units: [...line.units] }]));
  removeUnits(own.map(pick => ({ ...pick, line: copies.get(pick.line) })));
  return shelf.stock;
}
