import { ScrollView, View } from 'react-native';
import { useAccess } from '../../../context/account';
import { themedStyles } from '../../../context/appearance';
import { useChat } from '../../../hooks/coach/useChat';
import { space } from '../../../src/design/metrics';
import { ConsentStep } from '../../account/ConsentStep';
import { Renewal } from '../../account/Renewal';
import { Prompt } from '../../ui/Prompt';
import { PendingNote } from '../reply/RequestNote';
import { Choices, Openers } from './Choices';
import { Composer } from './Composer';
import { Message } from './Message';
import { Thread } from './Thread';
import { TypingDots } from './TypingDots';

const INVITATION = {
  title: 'What’s on your mind?',
  message: 'The coach knows your record, and shows what its advice rests on.',
};

const NO_MESSAGES = {
  title: 'No messages',
  message: 'Weekly reviews are under Reviews, and each insight is with its day in the calendar.',
};

export function Chat({ habit }) {
  const styles = useStyles();
  const { isPremium, mayAsk } = useAccess();
  const { today, messages, thread, unanswered, choices, showsOpeners, send } = useChat(habit);
  const isActive = habit.status === 'active';
  const canAsk = isActive && mayAsk;
  const openers = canAsk && showsOpeners && <Openers habit={habit} onSend={send} />;

  // A thread only grows at its end, so a position stays with its message, stored yet or not.
  const renderMessage = (index) => (
    <Message
      key={index}
      message={messages[index]}
      previous={messages[index - 1]}
      habit={habit}
      today={today}
    />
  );

  return (
    <>
      {messages.length > 0 ? (
        <Thread
          ref={thread}
          messages={messages}
          renderMessage={renderMessage}
          footer={
            <View style={styles.ending}>
              {unanswered && (
                <PendingNote subjectId={unanswered.id}>
                  <TypingDots />
                </PendingNote>
              )}
              {canAsk && choices && <Choices texts={choices} onSend={send} />}
              {openers}
            </View>
          }
        />
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.welcome}
        >
          <Prompt {...(isActive && isPremium ? INVITATION : NO_MESSAGES)} />
          {openers}
        </ScrollView>
      )}
      {canAsk && <Composer habit={habit} onSend={send} />}
      {isActive && !canAsk && (
        <ScrollView tabIndex={0} style={styles.gate} contentContainerStyle={styles.gateContent}>
          {isPremium ? (
            <ConsentStep />
          ) : (
            <Renewal reason="This stays yours to read. New replies need premium." />
          )}
        </ScrollView>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  welcome: { flexGrow: 1, paddingHorizontal: space.xl, paddingBottom: space.xs },
  ending: { paddingHorizontal: space.xl, paddingVertical: space.xs },
  gate: { flexGrow: 0, maxHeight: '70%', borderTopWidth: 1, borderTopColor: colors.line },
  gateContent: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.md },
}));
