import type { Api } from '../api/api';

/** What each part of a till is built from. */
export interface TillScope {
  api: Api;
  storeId: string;
  /** False once this store is signed out. Nothing more is sent then, and nothing but sales is left on the device. */
  isOpen: () => boolean;
}
