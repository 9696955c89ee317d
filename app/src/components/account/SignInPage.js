import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLeaveOff } from '../../hooks/useLeaveOff';
import { beginSession } from '../../redux/session';
import { selectGuestCityId } from '../../redux/slices/guestSlice';
import { BackButton, Body, Button, Logo, StepContent, Text, TopBar, useWidthClass } from '../kit';
import { CodeStep } from './CodeStep';
import { LegalLinks } from './LegalLinks';
import { PhoneForm } from './PhoneForm';
import { SignInFrame } from './SignInFrame';
import { signInReason } from './signInReasons';

const Greeting = () => (
  <View className="items-center gap-3 pb-4">
    <Logo size={72} />
    <Text variant="input" color="muted" className="text-center">
      Verified homes, direct from owners.{'\n'}No brokerage, ever.
    </Text>
  </View>
);

const Reason = ({ purpose }) => (
  <View className="items-center gap-2 pb-2">
    <Logo size={48} />
    <Text variant="section" role="heading" aria-level={1} className="mt-3 text-center">
      {signInReason(purpose)}
    </Text>
    <Text color="muted" className="text-center">
      It is free, and there is no brokerage. New here? The same code opens your account.
    </Text>
  </View>
);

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
  const [{ typed, sentTo }, setNumber] = useState({ typed: '' });
  const { key } = useRoute();
  const { type, routes } = navigation.getState();
  const hasWayBack = type === 'stack' && routes[0].key !== key;
  const isLookingAround = hasCity && (hasWayBack || type === 'tab');
  const lookAround = {
    title: 'Look around first',
    onPress: () => navigation.navigate('LookAround'),
  };
  const wayOut = otherWay ?? (!errand && !isLookingAround && lookAround);
  const placing = useWidthClass() === 'phone' ? '' : 'mt-auto';

  function enter(session) {
    leaveOff(errand);
    return dispatch(beginSession(session));
  }

  const header = (
    <TopBar>
      {hasWayBack && (
        <View className="min-h-[52px] flex-row items-center pl-1">
          <BackButton />
        </View>
      )}
    </TopBar>
  );
  return (
    <SignInFrame header={header}>
      <Body>
        <View className={`${placing} ${hasWayBack ? '' : 'pt-14'}`}>
          {purpose ? <Reason purpose={purpose} /> : <Greeting />}
        </View>
        {sentTo ? (
          <StepContent>
            <CodeStep phone={sentTo} onVerified={enter} />
            <Button
              kind="quiet"
              isSmall
              title="Change number"
              className="-mt-5"
              onPress={() => setNumber({ typed })}
            />
          </StepContent>
        ) : (
          <>
            <PhoneForm typed={typed} onSent={setNumber} />
            {wayOut && <Button kind="quiet" className="-mt-3" {...wayOut} />}
          </>
        )}
        <LegalLinks />
      </Body>
    </SignInFrame>
  );
}
