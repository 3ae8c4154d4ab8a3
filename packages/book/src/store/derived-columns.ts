// The columns that derivations add to synced tables.

export interface ContactSearchKey {
  searchKey: string;
}

export interface DealFigures {
  /** Orders the deals of one date. */
  sortNo: number;
  itemKey: string;
  weightGrams: number | null;
  /** The contract value. */
  valuePaise: number | null;
}

export interface TradeFigures {
  pendingMilli: number;
  /** The quantity, weight and value that the deal counts for. */
  tradedMilli: number | null;
  tradedGrams: number | null;
  tradedPaise: number | null;
  /** Null where the side has no amount, or no brokerage in this book. */
  sellerBrokeragePaise: number | null;
  buyerBrokeragePaise: number | null;
}

export interface ConsignmentKey {
  consignmentKey: string | null;
}
