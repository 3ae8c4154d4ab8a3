import { SYNCED_COLUMNS } from './synced-columns';

export const deliveriesMigration = [
  `create table deliveries (
    ${SYNCED_COLUMNS},
    dealId text not null,
    deliveryDate text not null,
    quantityMilli integer not null,
    quantityUnit text not null,
    netWeightGrams integer,
    truckNo text,
    billNo text,
    consignmentKey text
  )`,
  `create index deliveriesByDeal on deliveries (dealId)`,
  `create index deliveriesByConsignment on deliveries (consignmentKey)
    where consignmentKey is not null`,
];
