import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { ReactNode } from 'react';
import { useColors } from './themed-styles';

/** Themes the page itself. Text shows in the system's typeface until Inter has arrived. */
export function SystemTheme(): ReactNode {
  const { ground, accent } = useColors();
  return (
    <style>{`
      @font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url("${Inter_400Regular}"); }
      @font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url("${Inter_600SemiBold}"); }
      html { color-scheme: light dark; background: ${ground}; -webkit-font-smoothing: antialiased; }
      :where(:focus-visible) { outline: 2px solid ${accent}; outline-offset: 2px; }
      input { text-overflow: ellipsis; }
      textarea { field-sizing: content; }
      h1:focus-visible, input:focus-visible, textarea:focus-visible { outline: none; }
    `}</style>
  );
}
