import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useHandover } from '../../hooks/useHandover';
import { useLeaveOff } from '../../hooks/useLeaveOff';
import { beginSession } from '../../redux/session';
import { selectGuestCityId } from '../../redux/slices/guestSlice';
import { BackButton, PageTitle } from '../kit';
import { AfterNumber } from './AfterNumber';
import { CodeStep } from './CodeStep';
import { LOOK_AROUND, PhoneStep } from './PhoneStep';
import { SIGN_IN_TITLE, SignInFrame } from './SignInFrame';

/**
 * The sign-in form, as a whole page. Whatever screens are open now are open again afterwards, so a
 * screen that a guest may not see draws this in its own place.
 * @param {object} props
 * @param {string} [props.purpose] Picks the sentence that says why, from signInReasons.js.
 * @param {import('../../redux/slices/guestSlice').Errand} [props.errand] To finish afterwards.
 * @param {{ title: string, onPress: Function }} [props.otherWay] Something to do without an account.
 */
export function SignInPage({ purpose, errand, otherWay }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const leaveOff = useLeaveOff();
  const hasCity = Boolean(useSelector(selectGuestCityId));
  const [{ typed, sentTo }, setNumber] = useState(useHandover() ?? { typed: '' });
  const { key } = useRoute();
  const { type, routes } = navigation.getState();
  const hasWayBack = type === 'stack' && routes[0].key !== key;
  const isLookingAround = hasCity && (hasWayBack || type === 'tab');
  const open = (route) => navigation.navigate(route);
  const lookAround = { title: LOOK_AROUND, onPress: () => open('LookAround') };
  const wayOut = otherWay ?? (!errand && !isLookingAround && lookAround);

  function enter(session) {
    leaveOff(errand);
    return dispatch(beginSession(session));
  }

  return (
    <SignInFrame purpose={purpose} wayBack={hasWayBack && <BackButton />} onOpen={open}>
      <PageTitle title={SIGN_IN_TITLE} />
      {sentTo ? (
        <AfterNumber backTitle="Change number" onBack={() => setNumber({ typed })}>
          <CodeStep phone={sentTo} onVerified={enter} />
        </AfterNumber>
      ) : (
        <PhoneStep typed={typed} onSent={setNumber} wayOut={wayOut} />
      )}
    </SignInFrame>
  );
}
