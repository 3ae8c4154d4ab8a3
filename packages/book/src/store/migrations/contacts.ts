import { SYNCED_COLUMNS } from './synced-columns';

export const contactsMigration = [
  `create table contacts (
    ${SYNCED_COLUMNS},
    name text not null,
    categories text not null,
    phone text,
    firm text,
    city text,
    notes text,
    addressLine text,
    taxId text,
    brokerage text not null,
    archived integer not null,
    searchKey text not null
  )`,
];
