export interface AuditEntry {
  id: string;
  adminId: string;
  adminName: string;
  /** The app words an entry from `audit.<deed>` in the feature's locale file. */
  feature: string;
  deed: string;
  targetId: string;
  note: string;
  createdAt: Date;
}

export interface AdminCollections {
  auditLog: AuditEntry;
}
