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
  `alter table deals add column pendingMilli integer not null default 0`,
  `alter table deals add column tradedMilli integer`,
  `alter table deals add column tradedGrams integer`,
  `alter table deals add column tradedPaise integer`,
  `alter table deals add column sellerBrokeragePaise integer`,
  `alter table deals add column buyerBrokeragePaise integer`,
  `create index dealsToDeliver on deals (dealDate, id) where pendingMilli > 0`,
];
