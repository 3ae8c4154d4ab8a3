export const draftsMigration = [
  `create table dealDrafts (key text not null primary key, typed text not null, keptAt integer not null)`,
];
