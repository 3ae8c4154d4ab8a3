export const SYNCED_COLUMNS = `
  id text not null primary key,
  version integer not null,
  createdBy text not null,
  updatedAt integer not null,
  savedAt integer not null,
  deleted integer not null`;
