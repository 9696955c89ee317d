import { View } from 'react-native';
import { Button, Notice, useConfirm } from '../../kit';
import { useClaim } from './useClaim';

const TAKE_OVER_QUESTION = {
  title: 'Take this over?',
  message: 'Your colleague will see that you have it, and can take it back.',
  confirmTitle: 'Yes, take it over',
};

function Theirs({ holderName, take }) {
  const confirm = useConfirm();
  return (
    <>
      <Notice tone="waiting" icon="user">
        {holderName ? `${holderName} is working on this.` : 'A colleague is working on this.'}
      </Notice>
      <Button
        kind="secondary"
        title="Take over"
        writes
        onPress={async () => (await confirm(TAKE_OVER_QUESTION)) && take()}
      />
    </>
  );
}

const Lapsed = ({ take }) => (
  <>
    <Notice icon="clock">This has been open a long time, so it went back to the queue.</Notice>
    <Button kind="secondary" title="Carry on" writes onPress={take} />
  </>
);

const OBSTACLES = { theirs: Theirs, lapsed: Lapsed };

/** Shows its children, or in their place why `useClaim`'s `claim` is not this staff member's. */
export function ClaimGate({ claim, className = 'gap-2', children }) {
  const Obstacle = OBSTACLES[claim.state];
  return (
    <>
      {Obstacle && (
        <View className={className}>
          <Obstacle {...claim} />
        </View>
      )}
      {/* Still mounted, so that a sheet of theirs keeps what was typed in it. */}
      <View className={className} style={Obstacle && { display: 'none' }}>
        {children}
      </View>
    </>
  );
}

/**
 * Wraps the actions on a queue's item, and claims the item while they show.
 * @param {{ itemId: string, isOpen?: boolean }} props `isOpen`: it waits for this staff member.
 */
export function Claimed({ itemId, isOpen = true, children }) {
  return <ClaimGate claim={useClaim(itemId, isOpen)}>{children}</ClaimGate>;
}
