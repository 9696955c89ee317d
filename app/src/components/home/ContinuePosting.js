import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { NEW_LISTING, holdsChanges, selectWork } from '../../redux/slices/postingSlice';
import { Avatar, Row } from '../kit';
import { STEPS } from '../posting/steps';

function selectProgress(state) {
  const work = selectWork(state, NEW_LISTING);
  if (!holdsChanges(work)) return null;
  const name = work.edits.title || 'Your listing';
  return `${name} is not submitted yet. Step ${work.step + 1} of ${STEPS.length}.`;
}

const Reminder = memo(function Reminder({ progress }) {
  const navigation = useNavigation();
  return (
    <View className="rounded-[20px] border border-line px-4">
      <Row
        leading={<Avatar icon="home-plus-outline" size={44} />}
        title="Continue posting"
        detail={progress}
        onPress={() => navigation.navigate('PostListing')}
      />
    </View>
  );
});

/** A listing that was never saved is only on this phone, so no other screen would mention it. */
export function ContinuePosting() {
  const progress = useSelector(selectProgress);
  // Home lies under the form, whose every keystroke may change the title.
  const settled = useDeferredValue(progress);
  return progress && settled && <Reminder progress={settled} />;
}
