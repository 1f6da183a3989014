export interface PageFilter {
  /** Returns the records that sort after the one with this id. */
  afterId?: string;
  limit?: number;
}

export interface LockOptions {
  /** Leaves out the records that another transaction has locked, instead of waiting for them. */
  skipLocked?: boolean;
}
