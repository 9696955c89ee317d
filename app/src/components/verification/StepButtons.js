import { IconButton, KeyButton, useWidthClass } from '../kit';

/** Leaves a listing undecided. `onStep` is `useNeighbours`' `step`. */
export function StepButtons({ onStep }) {
  if (useWidthClass() !== 'laptop') {
    return <IconButton icon="skip-forward" label="Next listing" onPress={() => onStep('next')} />;
  }
  return (
    <>
      <KeyButton
        kind="quiet"
        isSmall
        title="Previous"
        shortcut="K"
        onPress={() => onStep('previous')}
      />
      <KeyButton kind="quiet" isSmall title="Next" shortcut="J" onPress={() => onStep('next')} />
    </>
  );
}
