import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { formatPhone } from '#domain/accounts/accounts.js';
import { SAME_NUMBER, WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { useUser } from '../../hooks/useUser';
import { useChangeNumberMutation } from '../../redux/api/waitingChangesApi';
import { showSuccess } from '../../services/toasts';
import { AfterNumber } from '../account/AfterNumber';
import { PhoneForm } from '../account/PhoneForm';
import { CodeForm } from '../common/codes/CodeForm';
import { useWithFreshCode } from '../common/codes/FreshCode';
import { Notice, SwitchRow } from '../kit';

const AT_ONCE =
  'We text a code to each number, and your account moves at once. Your listings, conversations and rent books come with it.';
const AFTER_A_WAIT = `We text a code to the new number, and your account moves ${WAIT_HOURS} hours later. We also warn the old number, in case this is not you.`;

/** Asks for the new number and its code, and then for the old number's unless that is lost. */
export function NewNumber() {
  const navigation = useNavigation();
  const { phoneE164 } = useUser();
  const withFreshCode = useWithFreshCode();
  const [changeNumber] = useChangeNumberMutation();
  const [{ typed, sentTo, refusal }, setNumber] = useState({ typed: '' });
  const [isOldNumberLost, setIsOldNumberLost] = useState(false);

  function askForCode(number) {
    if (number.sentTo === phoneE164) throw { fields: { phone: SAME_NUMBER } };
    setNumber(number);
  }

  async function move(code) {
    const request = { phone: sentTo, code, isOldNumberLost };
    const { data, error } = await withFreshCode(() => changeNumber(request));
    // A code that is wrong, or was never tried, can be given again. Any other is used up.
    if (error && error.status !== 409) throw error;
    setNumber(error ? { typed, refusal: error.message } : { typed: '' });
    if (error || data.change) return;
    showSuccess(`Your number is now ${formatPhone(data.user.phoneE164)}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <SwitchRow
        title="I have lost this number"
        detail="It no longer gets my texts"
        isOn={isOldNumberLost}
        onChange={setIsOldNumberLost}
      />
      {refusal ? (
        <View role="alert">
          <Notice tone="bad">{refusal}</Notice>
        </View>
      ) : (
        <Notice icon={isOldNumberLost ? 'clock' : 'info'}>
          {isOldNumberLost ? AFTER_A_WAIT : AT_ONCE}
        </Notice>
      )}
      {sentTo ? (
        <AfterNumber backTitle="Use another number" onBack={() => setNumber({ typed })}>
          <CodeForm phoneE164={sentTo} submitTitle="Change number" onCode={move} />
        </AfterNumber>
      ) : (
        <PhoneForm label="New mobile number" typed={typed} onSent={askForCode} />
      )}
    </>
  );
}
