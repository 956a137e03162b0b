import { Text } from '../../ui/Text';

const WRITERS = { model: 'AI coach', 'built-in': 'Built-in coach' };

/** Who wrote a reply. Only a language model is ever called AI. */
export function Byline({ source }) {
  return (
    <Text variant="caption" tone="muted">
      {WRITERS[source] ?? 'Coach'}
    </Text>
  );
}
