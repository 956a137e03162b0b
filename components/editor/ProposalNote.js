import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ProposalNote({ proposal, current }) {
  const size = proposal.type === 'shrink' ? 'smaller' : 'larger';
  return (
    <Card testID="proposal-note">
      <Text variant="overline" tone="muted">
        Coach’s idea
      </Text>
      <Text>
        {proposal.minimumVersion
          ? `A ${size} minimum than “${current}”. Adjust it if you like, then save.`
          : `Write a ${size} minimum than “${current}” in your own words, then save.`}
      </Text>
    </Card>
  );
}
