/** Phones read barcodes with the system's own reader, which needs no preparing. */
export const prepareBarcodeReader = async (): Promise<void> => {};
