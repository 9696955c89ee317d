import { useState } from 'react';
import { View } from 'react-native';
import { CodeStep } from '../../components/account/CodeStep';
import { LegalLinks } from '../../components/account/LegalLinks';
import { PhoneForm } from '../../components/account/PhoneForm';
import { SignInFrame } from '../../components/account/SignInFrame';
import { Body, Button, Logo, StepContent, Text, TopBar, useWidthClass } from '../../components/kit';

export function SignInScreen() {
  const [{ typed, sentTo }, setNumber] = useState({ typed: '' });
  const placing = useWidthClass() === 'phone' ? '' : 'mt-auto';

  return (
    <SignInFrame header={<TopBar />}>
      <Body>
        <View className={`items-center gap-3 pb-4 pt-14 ${placing}`}>
          <Logo size={72} />
          <Text variant="input" color="muted" className="text-center">
            Verified homes, direct from owners.{'\n'}No brokerage, ever.
          </Text>
        </View>
        {sentTo ? (
          <StepContent>
            <CodeStep phone={sentTo} />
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
    </SignInFrame>
  );
}
