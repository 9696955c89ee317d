import { Button, StepContent } from '../kit';

/** The step that follows PhoneForm: its `children` take the code, above a way back to the number. */
export function AfterNumber({ backTitle, onBack, children }) {
  return (
    <StepContent>
      {children}
      <Button kind="quiet" isSmall title={backTitle} className="-mt-5" onPress={onBack} />
    </StepContent>
  );
}
