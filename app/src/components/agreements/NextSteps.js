import { View } from 'react-native';
import { registrationNote } from '#domain/agreements/rules.js';
import { Avatar, Row, Section } from '../kit';

const Step = ({ icon, ...row }) => <Row leading={<Avatar icon={icon} size={44} />} {...row} />;

/** Delivered means prepared: the rest is for the two parties to do. */
export function NextSteps({ agreement }) {
  return (
    <Section title="Next: stamp, sign and register">
      <View>
        <Step
          icon="stamper"
          title="Stamp"
          detail="Read it together, then pay your state’s stamp duty before anyone signs."
        />
        <Step
          icon="edit-3"
          title="Sign"
          detail="Both parties sign every page, with two witnesses present."
        />
        <Step icon="bank-outline" title="Register" detail={registrationNote(agreement)} />
      </View>
    </Section>
  );
}
