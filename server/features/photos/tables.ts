export interface PhotoTables {
  /** Both sizes are JPEG. They are rows, not files, so that every process and every backup has them. */
  photos: { id: string; storeId: string; small: Buffer; large: Buffer };
}
