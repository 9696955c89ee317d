import { Button } from '../kit/Button';
import { PhoneForm } from './PhoneForm';

export const LOOK_AROUND = 'Look around first';

/** Sign-in's first step. Takes PhoneForm's props, and a Button's as the `wayOut`. */
export function PhoneStep({ wayOut, ...props }) {
  return (
    <>
      <PhoneForm {...props} />
      {wayOut && <Button kind="quiet" className="-mt-3" {...wayOut} />}
    </>
  );
}
