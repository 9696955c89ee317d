import { View } from 'react-native';
import { OPEN_WEB } from '../../constants/openWeb';
import { useAnswerOpenWebMutation, useOpenWebQuestionQuery } from '../../redux/api/listingsApi';
import { withToast } from '../../services/toasts';
import { Button, ButtonRow, Prompt } from '../kit';

const titleFor = (count) =>
  count === 1
    ? 'Show your earlier listing on the open web?'
    : `Show your ${count} earlier listings on the open web?`;

/** Asks about listings that were promised to members only. Either answer ends it, on every device. */
export function OpenWebQuestion() {
  const unasked = useOpenWebQuestionQuery().data?.unasked;
  const [answer, { isLoading, originalArgs: given }] = useAnswerOpenWebMutation();
  if (!unasked) return null;

  const answering = (isPublic, outcome) => ({
    isSmall: true,
    writes: true,
    disabled: isLoading,
    isBusy: isLoading && given === isPublic,
    onPress: () => withToast(answer(isPublic), outcome),
  });
  return (
    <View className="px-4 py-2">
      <Prompt title={titleFor(unasked)} message={OPEN_WEB.meaning}>
        <ButtonRow>
          <Button kind="quiet" title="No, thanks" {...answering(false, 'Kept for members only')} />
          <Button title="Yes, show" className="grow" {...answering(true, OPEN_WEB.shown)} />
        </ButtonRow>
      </Prompt>
    </View>
  );
}
