import { SYNCED_COLUMNS } from './synced-columns';

export const billsMigration = [
  `create table bills (
    ${SYNCED_COLUMNS},
    partyId text not null,
    billDate text not null,
    periodFrom text not null,
    periodTo text not null,
    issuer text not null,
    party text not null,
    placeOfSupply text,
    lineCount integer not null,
    brokeragePaise integer not null,
    taxes text not null,
    totalPaise integer not null,
    series text not null,
    serial integer not null,
    fingerprint text not null,
    cancelledAt integer
  )`,
  `create index billsByNumber on bills (series, serial, id)`,
  `create index billsByParty on bills (partyId)`,
  `create table billLines (
    ${SYNCED_COLUMNS},
    billId text not null,
    dealId text not null,
    side text not null,
    dealNo integer,
    dealDate text not null,
    item text not null,
    counterparty text not null,
    quantityMilli integer,
    quantityUnit text not null,
    weightGrams integer,
    ratePaise integer not null,
    rateUnit text not null,
    valuePaise integer,
    brokerageRate text not null,
    brokeragePaise integer not null
  )`,
  `create index billLinesByBill on billLines (billId)`,
  `create index billLinesByDeal on billLines (dealId, side, billId)`,
  `create table receipts (
    ${SYNCED_COLUMNS},
    partyId text not null,
    receiptDate text not null,
    amountPaise integer not null,
    tdsPaise integer not null,
    discountPaise integer not null,
    reference text
  )`,
  `create index receiptsByParty on receipts (partyId)`,
  `create table openingBalances (
    ${SYNCED_COLUMNS},
    partyId text not null,
    balanceDate text not null,
    balancePaise integer not null
  )`,
];
