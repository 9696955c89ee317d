import { useState } from 'react';
import { View } from 'react-native';
import { lookUpSchema } from '#domain/trust/look-ups.js';
import { Body, Button, Notice, Screen, TextField } from '../../components/kit';
import { FoundPerson } from '../../components/look-ups/FoundPerson';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLookUpMutation } from '../../redux/api/trustApi';

/** The number stays out of the screen's params, and so out of a browser's address and history. */
export function LookUpScreen() {
  const form = useSchemaForm(lookUpSchema, { phone: '' });
  const [lookUp] = useLookUpMutation();
  const [answer, setAnswer] = useState();
  const send = form.submit(async (values) => setAnswer(await lookUp(values).unwrap()));

  function find() {
    setAnswer(undefined);
    return send();
  }

  return (
    <Screen title="Look up a person">
      <Body>
        <View className="gap-3">
          <TextField
            control={form.control}
            name="phone"
            label="Mobile number"
            hint="Each look-up is recorded under your name, in Who did what."
            inputMode="tel"
            autoComplete="off"
            onSubmitEditing={find}
          />
          <Button title="Look up" icon="search" writes isBusy={form.isSubmitting} onPress={find} />
        </View>
        {answer?.lookUpId && <FoundPerson key={answer.lookUpId} lookUpId={answer.lookUpId} />}
        {answer?.lookUpId === null && (
          <Notice title="No account has this number">
            Check the digits, or ask whether they signed up with another.
          </Notice>
        )}
      </Body>
    </Screen>
  );
}
