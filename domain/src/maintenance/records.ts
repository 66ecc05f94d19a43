/** One caller's calls of one action in one clock hour. Its id is a hash of the three. */
export interface QuotaCounter {
  id: string;
  callCount: number;
  expiresAt: Date;
}

/** How far the search for unreferenced files has come. Its id is the files' audience. */
export interface MediaScan {
  id: string;
  /** Empty at the start of a pass. */
  lastKey: string;
  dueAt: Date;
}

/** Only the server reads or writes these. */
export interface MaintenanceCollections {
  quotaCounters: QuotaCounter;
  mediaScans: MediaScan;
}
