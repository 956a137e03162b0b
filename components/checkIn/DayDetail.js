import { DIFFICULTY_LABELS, TIME_OF_DAY_LABELS } from '../../constants/checkIn';
import { useDayDetail } from '../../hooks/checkIn/useDayDetail';
import { useFullVersion } from '../../hooks/checkIn/useFullVersion';
import { knownTimeOfDay } from '../../utils/checkIns/timeOfDay';
import { formatDay, weekdayName } from '../../utils/days/format';
import { CrisisHelp } from '../coach/CrisisHelp';
import { InsightCard } from '../coach/InsightCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Prompt } from '../ui/Prompt';
import { Row, RowGroup } from '../ui/Rows';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CheckInSheet } from './CheckInSheet';

export function DayDetail({ habit, day }) {
  const { today, checkIn, insight, version, closedReason, actions } = useDayDetail(habit, day);
  const editing = habit.status === 'active' && (
    <>
      <Button testID="edit-check-in" label="Edit" onPress={() => actions.edit(checkIn)} />
      <Button
        testID="delete-check-in"
        kind="danger"
        label="Delete"
        onPress={() => actions.remove(checkIn)}
      />
    </>
  );
  const adding = !closedReason && (
    <Button testID="backfill" label="Add a check-in" onPress={() => actions.add(day)} />
  );

  return (
    <Screen
      header={
        <Header
          back
          title={formatDay(day, today)}
          subtitle={`${weekdayName(day)} · ${habit.name}`}
        />
      }
      footer={checkIn ? editing : adding}
    >
      {version && (
        <Card testID="day-minimum">
          <Text variant="overline" tone="muted">
            Minimum that day
          </Text>
          <Text variant="section">{version.minimumVersion}</Text>
        </Card>
      )}
      {checkIn ? (
        <Details habit={habit} checkIn={checkIn} />
      ) : (
        <Prompt title="No check-in" message={closedReason ?? 'If you did it, it still counts.'} />
      )}
      {Boolean(checkIn?.note) && !actions.sheet && insight?.safety !== 'crisis' && (
        <CrisisHelp text={checkIn.note} />
      )}
      {insight && <InsightCard habit={habit} insight={insight} />}
      {actions.sheet && <CheckInSheet habit={habit} {...actions.sheet} />}
    </Screen>
  );
}

function Details({ habit, checkIn }) {
  const { difficulty, didFull, backfilled, note } = checkIn;
  const fullVersion = useFullVersion(habit, checkIn);
  const time = knownTimeOfDay(checkIn);
  return (
    <RowGroup note={backfilled && 'Added afterwards. It counts the same.'}>
      <Row label={didFull ? 'Done, the full version' : 'Done'} detail={TIME_OF_DAY_LABELS[time]} />
      {didFull && fullVersion ? <Row label="Full version that day" detail={fullVersion} /> : null}
      <Row label="Difficulty">
        <Text testID="day-difficulty" tone="muted">
          {difficulty ? `${difficulty} · ${DIFFICULTY_LABELS[difficulty]}` : 'Not recorded'}
        </Text>
      </Row>
      {note ? <Row label={note} /> : null}
    </RowGroup>
  );
}
