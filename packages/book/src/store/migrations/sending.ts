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
  `alter table deals add column lastSharedAt integer`,
  `alter table deals add column needsSending integer not null default 0`,
  `alter table deals add column disputed integer not null default 0`,
  `create index dealsToSend on deals (dealDate, id) where needsSending = 1`,
  `create index disputedDeals on deals (dealDate, id) where disputed = 1`,
  `create table lastUsedApp (app text not null)`,
  `insert into lastUsedApp values ('whatsapp')`,
];
