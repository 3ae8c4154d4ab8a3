import { SYNCED_COLUMNS } from './synced-columns';

export const workspaceMigration = [
  `create table members (
    ${SYNCED_COLUMNS},
    userId text not null,
    displayName text not null,
    phone text,
    role text not null,
    status text not null,
    joinedAt integer not null
  )`,
  `create table profiles (
    ${SYNCED_COLUMNS},
    firmName text not null,
    addressLine text,
    phone text,
    taxId text,
    signature text,
    messageLanguage text not null,
    brokerage text not null,
    gstRegistered integer not null,
    bankDetails text,
    upiId text
  )`,
  `create table templates (${SYNCED_COLUMNS}, kind text not null, body text)`,
];
