import { useState } from 'react';
import { View } from 'react-native';
import { PAPER_KINDS, PAPER_LIMITS } from '#domain/trust/papers.js';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useAddPaperMutation } from '../../redux/api/trustApi';
import { eraseLocalCopy } from '../../services/localCopies';
import { showSuccess } from '../../services/toasts';
import { Button, ButtonRow, Chips, Field, FieldError } from '../kit';
import { pickPaperPdf, pickPaperPhoto } from './pickPaper';

const SOURCES = [
  { title: 'Choose a photo', icon: 'image', kind: 'primary', pick: pickPaperPhoto },
  { title: 'Choose a PDF', icon: 'file-text', kind: 'secondary', pick: pickPaperPdf },
];

export function AddPaper({ listingId }) {
  const [kind, setKind] = useState('tax_receipt');
  const [problem, setProblem] = useState();
  const [sendingFrom, setSendingFrom] = useState();
  const [addPaper] = useAddPaperMutation();
  const oneAtATime = useOneAtATime();

  async function send(file, source) {
    setSendingFrom(source);
    const { error } = await addPaper({ listingId, kind, file });
    setSendingFrom(undefined);
    eraseLocalCopy(file.uri);
    if (error) setProblem(error.fields?.file ?? error.message);
    else showSuccess('Sent to our staff');
  }

  async function choose(source) {
    setProblem(undefined);
    const file = await source.pick().catch((failure) => setProblem(failure.message));
    if (file) await oneAtATime(() => send(file, source));
  }

  return (
    <View className="gap-4">
      <Field
        label="Which paper?"
        hint={`From the last two years, with your name and this address. Up to ${PAPER_LIMITS.megabytes} MB.`}
      >
        <Chips label="Which paper?" options={PAPER_KINDS} value={kind} onChange={setKind} />
      </Field>
      <ButtonRow>
        {SOURCES.map((source) => (
          <Button
            key={source.title}
            title={source.title}
            icon={source.icon}
            kind={source.kind}
            className="grow"
            writes
            isBusy={sendingFrom === source}
            disabled={Boolean(sendingFrom)}
            onPress={() => choose(source)}
          />
        ))}
      </ButtonRow>
      <FieldError message={problem} />
    </View>
  );
}
