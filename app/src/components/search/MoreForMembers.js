import { View } from 'react-native';
import { GUEST_DEPTH } from '#domain/search/filters.js';
import { useAskToSignIn } from '../../hooks/useErrand';
import { Button, Prompt } from '../kit';

/** Ends a guest's results where the server would give no more. */
export function MoreForMembers() {
  const askToSignIn = useAskToSignIn('more');
  return (
    <View className="w-full max-w-[720px] self-center p-4">
      <Prompt
        title={`Those are the first ${GUEST_DEPTH}`}
        message="Narrow your search, or sign in to see the rest."
      >
        <Button kind="secondary" title="Sign in" onPress={askToSignIn} />
      </Prompt>
    </View>
  );
}
