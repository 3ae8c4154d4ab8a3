import { SYNCED_COLUMNS } from './synced-columns';

export const syncMigration = [
  `create table syncState (deviceId text not null, state text not null)`,
  `create table pendingChanges (
    position integer primary key,
    id text not null unique,
    tableName text not null,
    rowId text not null,
    payload text not null,
    attempts integer not null default 0,
    refusal text
  )`,
  `create index pendingChangesByRow on pendingChanges (rowId)`,
  `create index refusedChanges on pendingChanges (position) where refusal is not null`,
  `create table serverCopies (
    tableName text not null,
    rowId text not null,
    row text not null,
    primary key (tableName, rowId)
  )`,
  `create table restingIndexes (tableName text not null, definition text not null)`,
  `create table notices (
    ${SYNCED_COLUMNS},
    deviceId text not null,
    kind text not null,
    tableName text not null,
    rowId text not null
  )`,
  `create table dismissedNotices (id text not null primary key)`,
];
