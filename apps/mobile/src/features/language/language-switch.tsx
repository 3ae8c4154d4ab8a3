import type { ReactNode } from 'react';
import { Segmented } from '../../ui/fields/segmented';
import { useLanguageChoice } from './use-language-choice';

/** Every language in view at once, for someone who cannot read the present one. */
export function LanguageSwitch(): ReactNode {
  return <Segmented {...useLanguageChoice()} />;
}
