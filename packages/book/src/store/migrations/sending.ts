import { SYNCED_COLUMNS } from './synced-columns';

export const sendingMigration = [
  `create table sends (
    ${SYNCED_COLUMNS},
    dealId text not null,
    partyId text,
    fingerprint text not null,
    token text
  )`,
  `create index sendsByDeal on sends (dealId)`,
  `create table responses (
    ${SYNCED_COLUMNS},
    dealId text not null,
    sendId text not null,
    answer text not null,
    remark text
  )`,
  `create index responsesByDeal on responses (dealId)`,
  `create table pendingHandOffs (id text not null primary key, payload text not null)`,
  `create table lastUsedApp (app text not null)`,
  `insert into lastUsedApp values ('whatsapp')`,
];
