import type { Api } from '../api/api';

/** What each part of a till is built from. */
export interface TillScope {
  api: Api;
  storeId: string;
  /** False once this store is signed out. The till then sends nothing, and saves nothing but its sales. */
  isOpen: () => boolean;
}
