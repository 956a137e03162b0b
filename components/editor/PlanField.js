import { MAX_LENGTH } from '../../constants/limits';
import { LineField } from './LineField';

export const PlanField = (props) => (
  <LineField
    testID="plan-input"
    label="When will you do it?"
    optional
    placeholder="After I pour my coffee"
    hint="Tie it to something you already do each day."
    limit={MAX_LENGTH.plan}
    {...props}
  />
);
