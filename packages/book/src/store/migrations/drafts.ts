export const draftsMigration = [
  `create table dealDrafts (key text not null primary key, dealId text, typed text not null, keptAt integer not null)`,
];
