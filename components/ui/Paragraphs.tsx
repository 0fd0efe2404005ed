import { addBreakHints } from '@/lib/lineBreaks';

import { Text } from './Text';

/** Splits `children` at blank lines. The first paragraph is the statement; later ones are muted caveats. */
export function Paragraphs({ children }: { children: string }) {
  return children.split('\n\n').map((paragraph, index) => (
    <Text key={paragraph} variant="small" color={index === 0 ? 'text' : 'textMuted'}>
      {addBreakHints(paragraph)}
    </Text>
  ));
}
