import { View } from 'react-native';
import { Button, IconButton } from '../kit';
import { LAST_STEP } from './steps';
import { SUBMIT_TITLES } from './submitTitles';

export function FormActions({ status, step, sending, onBack, onNext, onSend }) {
  const sends = (action, title) => ({
    title,
    writes: true,
    isBusy: sending === action,
    disabled: sending !== null,
    onPress: () => onSend(action),
  });
  const save = sends('save', status === 'draft' ? 'Save draft' : 'Save changes');
  const finish = status in SUBMIT_TITLES ? sends('submit', SUBMIT_TITLES[status]) : save;
  const primary = step === LAST_STEP ? finish : { title: 'Next', onPress: onNext };
  return (
    <View className="flex-row items-center gap-1">
      {step > 0 && (
        <IconButton icon="arrow-left" label="Previous step" className="bg-fill" onPress={onBack} />
      )}
      {primary !== save && <Button kind="quiet" isSmall className="shrink" {...save} />}
      <Button className={`grow ${primary === save ? 'ml-2' : ''}`} {...primary} />
    </View>
  );
}
