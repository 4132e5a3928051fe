/** Reads give the store as it was before the migration, whatever has been written since. */
export interface StoreToMigrate {
  keys: string[];
  /** The page's JSON. One that was never written is `[]`. */
  read: <T>(key: string) => Promise<T>;
  /** Null removes the page. A page that is not written stays as it is. */
  write: (key: string, page: object | null) => Promise<void>;
}

export type Migration = (store: StoreToMigrate) => Promise<void>;
