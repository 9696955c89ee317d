import { View } from 'react-native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { VERDICTS } from '#domain/enquiries/fit.js';
import { call } from '../../services/calls';
import { Button, Pill, Text } from '../kit';
import { IntroductionFacts } from './IntroductionFacts';

/** What a seeker has told an owner, as that owner reads it. */
export function SeekerIntroduction({ enquiry: { introduction, fit, seekerPhoneE164 } }) {
  return (
    <>
      {fit.verdict !== 'unknown' && <Pill {...VERDICTS[fit.verdict]} />}
      {introduction && <IntroductionFacts {...{ introduction, fit }} />}
      {seekerPhoneE164 ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="row" weight="semibold" selectable>
            {formatPhone(seekerPhoneE164)}
          </Text>
          <Button
            kind="secondary"
            isSmall
            icon="phone"
            title="Call"
            onPress={() => call(seekerPhoneE164)}
          />
        </View>
      ) : (
        <Text variant="caption" color="muted">
          Their number is private.
        </Text>
      )}
    </>
  );
}
