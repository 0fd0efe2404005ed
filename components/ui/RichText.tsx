import { Strong, Text, type TextProps } from './Text';
import type { ColorName } from './theme';

interface RichTextProps extends Omit<TextProps, 'children'> {
  /** A translation in which `<strong>…</strong>` marks emphasis. Everything else stays text. */
  children: string;
  strongColor?: ColorName;
}

export function RichText({ children, strongColor, ...props }: RichTextProps) {
  // Splitting on a capturing group puts the emphasised parts at the odd indexes.
  const parts = children.split(/<strong>(.*?)<\/strong>/);
  return (
    <Text {...props}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Strong key={index} color={strongColor}>
            {part}
          </Strong>
        ),
      )}
    </Text>
  );
}
