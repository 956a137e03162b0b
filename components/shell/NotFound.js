import { goHome } from '../../hooks/shell/navigation';
import { Button } from '../ui/Button';
import { Prompt } from '../ui/Prompt';
import { Screen } from '../ui/Screen';

export function NotFound() {
  return (
    <Screen>
      <Prompt level={1} title="Nothing here" message="This page may have been moved or deleted.">
        <Button testID="go-home" label="Go to Today" onPress={goHome} />
      </Prompt>
    </Screen>
  );
}
