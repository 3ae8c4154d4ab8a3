/** A restore brings the newest rows first, and an index is quickest filled in its own order. */
export const SYNCED_COLUMNS = `
  id text not null primary key desc,
  version integer not null,
  createdBy text not null,
  updatedAt integer not null,
  savedAt integer not null,
  deleted integer not null`;
