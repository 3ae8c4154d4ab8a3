import { dealFigures } from '../deals/deal-figures';
import type { Derivation } from './derivation';

export const derivations: readonly Derivation[] = [dealFigures];
