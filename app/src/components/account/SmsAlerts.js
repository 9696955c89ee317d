import { useState } from 'react';
import { View } from 'react-native';
import { SWITCHED_TOPICS, TOPICS, isTopicOn } from '#domain/accounts/topics.js';
import { useUser } from '../../hooks/useUser';
import { useChangeProfileMutation } from '../../redux/api/accountApi';
import { withToast } from '../../services/toasts';
import { Row, Sheet, SwitchRow, Text } from '../kit';

/** Shows its new position at once, and goes back if that could not be saved. */
function ProfileSwitch({ isOn, changesFor, ...rowProps }) {
  const [changeProfile, { isLoading }] = useChangeProfileMutation();
  const [chosen, setChosen] = useState(isOn);
  function change(isOn) {
    setChosen(isOn);
    withToast(changeProfile(changesFor(isOn)));
  }
  return <SwitchRow writes isOn={isLoading ? chosen : isOn} onChange={change} {...rowProps} />;
}

export function SmsAlerts() {
  const user = useUser();
  const [isChoosing, setChoosing] = useState(false);
  const topicsOn = SWITCHED_TOPICS.filter((topic) => isTopicOn(user, topic));
  return (
    <>
      <ProfileSwitch
        icon="message-square"
        title="SMS alerts"
        isOn={user.smsAlerts}
        changesFor={(smsAlerts) => ({ smsAlerts })}
      />
      {user.smsAlerts && (
        <Row
          icon="sliders"
          title="Kinds of alert"
          detail={`${topicsOn.length} of ${SWITCHED_TOPICS.length} on`}
          onPress={() => setChoosing(true)}
        />
      )}
      <Text color="muted">
        Sign-in codes, security texts and scam warnings are always sent. Whatever you turn off still
        reaches your inbox.
      </Text>
      <Sheet title="Text me about" isOpen={isChoosing} onClose={() => setChoosing(false)}>
        <View>
          {SWITCHED_TOPICS.map((topic) => (
            <ProfileSwitch
              key={topic}
              title={TOPICS[topic].name}
              detail={TOPICS[topic].detail}
              isOn={topicsOn.includes(topic)}
              changesFor={(isOn) => ({ smsTopics: { [topic]: isOn } })}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
