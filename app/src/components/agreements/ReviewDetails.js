import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MAX_PDF_MEGABYTES } from '#domain/agreements/rules.js';
import { formatInstant } from '#domain/basics/time.js';
import { StaffHistory } from '../common/staff/StaffHistory';
import { useDecisionSheets } from '../common/useDecisionSheets';
import { ReasonSheet, Button, Notice, Pill, Row } from '../kit';
import { AgreementDetails, AgreementHeading } from './AgreementSummary';
import { deliveredPdf } from './deliveredPdf';

const USUAL_REASONS = [
  'This was requested twice',
  'The names are incomplete',
  'The address is incomplete',
];

const CHANGED_QUESTION = {
  title: 'This request has changed since you began',
  message: 'A colleague has taken it up or corrected it.',
};

function CancelRow({ version, disabled, onSubmit }) {
  const { opens, sheetProps } = useDecisionSheets({
    version,
    ifChanged: CHANGED_QUESTION,
    decide: (name, decision) => onSubmit(decision),
  });
  return (
    <>
      <Row
        icon="x-circle"
        color="bad"
        title="Cancel request"
        writes
        disabled={disabled}
        onPress={opens('cancel')}
      />
      <ReasonSheet
        title="Cancel this request?"
        message="The requester sees your reason."
        suggestions={USUAL_REASONS}
        confirmTitle="Yes, cancel it"
        {...sheetProps('cancel')}
      />
    </>
  );
}

/** @param {{ isHeldUp: boolean }} props As `useClaim` gives it. */
export function ReviewDetails({ agreement, fulfilment, isHeldUp }) {
  const navigation = useNavigation();
  const { can, isBusy } = fulfilment;
  return (
    <>
      <AgreementHeading agreement={agreement}>
        {agreement.overdue && <Pill tone="bad" label="Overdue" />}
        {can('deliver') && <Pill icon="clock" label={`Due ${formatInstant(agreement.dueAt)}`} />}
      </AgreementHeading>
      {agreement.isPdfOutdated && (
        <Notice tone="waiting" title="The delivered PDF has the old details">
          Deliver the new draft, or upload a PDF, to replace it.
        </Notice>
      )}
      <AgreementDetails
        agreement={agreement}
        action={
          can('correct') && (
            <Button
              kind="secondary"
              isSmall
              icon="edit-2"
              title="Correct"
              writes
              disabled={isHeldUp}
              onPress={fulfilment.correct}
            />
          )
        }
      />
      <View>
        {agreement.pdfUrl && (
          <Row
            icon="file-text"
            title="View the delivered PDF"
            onPress={() => navigation.navigate('Document', deliveredPdf(agreement))}
          />
        )}
        {(can('deliver') || can('replace')) && (
          <Row
            icon="upload"
            title="Upload PDF"
            detail={`Your own document, up to ${MAX_PDF_MEGABYTES}\u00A0MB`}
            writes
            disabled={isBusy || isHeldUp}
            onPress={fulfilment.upload}
          />
        )}
        {can('cancel') && (
          <CancelRow
            version={agreement.version}
            disabled={isHeldUp}
            onSubmit={fulfilment.turnDown}
          />
        )}
      </View>
      <StaffHistory itemId={agreement.id} />
    </>
  );
}
