import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function adviceFor(proposal, current, isFollowed) {
  const size = proposal.type === 'shrink' ? 'smaller' : 'larger';
  if (!isFollowed) {
    return `The coach suggested a ${size} minimum than “${current}”. This one will be saved as yours.`;
  }
  return proposal.minimumVersion
    ? `A ${size} minimum than “${current}”. Adjust it if you like, then save.`
    : `Write a ${size} minimum than “${current}” in your own words, then save.`;
}

export function ProposalNote({ proposal, current, isFollowed }) {
  return (
    <Card testID="proposal-note">
      <Text variant="overline" tone="muted">
        {isFollowed ? 'Coach’s idea' : 'Your own change'}
      </Text>
      <Text>{adviceFor(proposal, current, isFollowed)}</Text>
    </Card>
  );
}
