import type { Bill } from '@dealbook/domain/bills/bill';
import type { BillLine } from '@dealbook/domain/bills/bill-line';
import type { Contact } from '@dealbook/domain/contacts/contact';
import type { Deal } from '@dealbook/domain/deals/deal';
import type { Delivery } from '@dealbook/domain/deliveries/delivery';
import type { OpeningBalance } from '@dealbook/domain/receipts/opening-balance';
import type { Receipt } from '@dealbook/domain/receipts/receipt';
import type { SendingMarks } from '@dealbook/domain/sending/marks';
import type { SendResponse } from '@dealbook/domain/sending/response';
import type { MessagingApp, Send } from '@dealbook/domain/sending/send';
import type { Notice } from '@dealbook/domain/sync/notice';
import type { Template } from '@dealbook/domain/templates/template';
import type { Refusal } from '@dealbook/domain/wire/sync';
import type { Member } from '@dealbook/domain/workspaces/member';
import type { Profile } from '@dealbook/domain/workspaces/profile';
import type { Kysely } from 'kysely';
import type {
  ConsignmentKey,
  ContactSearchKey,
  DealFigures,
  TradeFigures,
} from './derived-columns';
import type { Stored } from './stored-row';

interface PendingChangeRow {
  /** The order of the queue. */
  position: number;
  id: string;
  tableName: string;
  rowId: string;
  /** The change as it is sent, in JSON. */
  payload: string;
  attempts: number;
  refusal: Refusal | null;
}

export interface BookSchema {
  members: Stored<Member>;
  profiles: Stored<Profile>;
  templates: Stored<Template>;
  contacts: Stored<Contact> & ContactSearchKey;
  deals: Stored<Deal> & DealFigures & TradeFigures & Stored<SendingMarks>;
  deliveries: Stored<Delivery> & ConsignmentKey;
  sends: Stored<Send>;
  responses: Stored<SendResponse>;
  bills: Stored<Bill>;
  billLines: Stored<BillLine>;
  receipts: Stored<Receipt>;
  openingBalances: Stored<OpeningBalance>;
  notices: Stored<Notice>;

  /** `typed` is the deal form's fields, in JSON. */
  dealDrafts: { key: string; dealId: string | null; typed: string; keptAt: number };
  dismissedNotices: { id: string };
  lastUsedApp: { app: MessagingApp };
  pendingChanges: PendingChangeRow;
  /** `payload` is a `PendingHandOff`, in JSON. */
  pendingHandOffs: { id: string; payload: string };
  restingIndexes: { tableName: string; definition: string };
  /** The server's copy, in JSON, of each row that has changes in the queue. */
  serverCopies: { tableName: string; rowId: string; row: string };
  syncState: { deviceId: string; state: string };
}

export type BookDb = Kysely<BookSchema>;
