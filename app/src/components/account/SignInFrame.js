import { Panes, Screen, useRoom } from '../kit';
import { Pitch } from './Pitch';

/** A narrow Screen, whose props it takes, with the pitch beside it on a laptop. */
export function SignInFrame(props) {
  const half = Math.round(useRoom() / 2);
  return (
    <Panes side={<Pitch />} sideWidth={half}>
      <Screen width="narrow" pageTitle="Sign in" {...props} />
    </Panes>
  );
}
