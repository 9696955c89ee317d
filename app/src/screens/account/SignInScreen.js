import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { LegalLinks } from '../../components/account/LegalLinks';
import { PhoneForm } from '../../components/account/PhoneForm';
import { Body, Button, Logo, Screen, StepContent, Text, TopBar } from '../../components/kit';
import { CodeForm } from '../../components/shared/codes/CodeForm';
import { useVerifyCodeMutation } from '../../redux/api/accountApi';
import { beginSession } from '../../redux/session';

export function SignInScreen() {
  const dispatch = useDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [{ typed, sentTo }, setNumber] = useState({ typed: '' });

  async function signIn(code) {
    await dispatch(beginSession(await verifyCode({ phone: sentTo, code }).unwrap()));
  }

  return (
    <Screen header={<TopBar />}>
      <Body>
        <View className="items-center gap-3 pb-4 pt-14">
          <Logo size={72} />
          <Text variant="input" color="muted" className="text-center">
            Verified homes, direct from owners.{'\n'}No brokerage, ever.
          </Text>
        </View>
        {sentTo ? (
          <StepContent>
            <CodeForm phoneE164={sentTo} submitTitle="Sign in" onCode={signIn} />
            <Button
              kind="quiet"
              isSmall
              title="Change number"
              className="-mt-5"
              onPress={() => setNumber({ typed })}
            />
          </StepContent>
        ) : (
          <PhoneForm typed={typed} onSent={setNumber} />
        )}
        <LegalLinks />
      </Body>
    </Screen>
  );
}
