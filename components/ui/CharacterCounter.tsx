import { formatNumber } from '@/lib/format';
import { countCharacters } from '@/lib/textLength';
import { useLanguage } from '@/locales/useLanguage';

import { Text } from './Text';

export function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const language = useLanguage();
  const count = countCharacters(text);
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textMuted'}>
      {`${formatNumber(count, language)}/${formatNumber(limit, language)}`}
    </Text>
  );
}
