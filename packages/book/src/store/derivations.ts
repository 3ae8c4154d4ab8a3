import { tradeFigures } from '../brokerage/trade-figures';
import { contactSearchKey } from '../contacts/contact-search-key';
import { dealFigures } from '../deals/deal-figures';
import { consignmentKeys } from '../deliveries/consignments';
import { sendingMarks } from '../sending/sending-marks';
import type { Derivation } from './derivation';

export const derivations: readonly Derivation[] = [
  contactSearchKey,
  dealFigures,
  consignmentKeys,
  tradeFigures,
  sendingMarks,
];
