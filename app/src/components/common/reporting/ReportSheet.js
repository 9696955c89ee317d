import { useEffect, useRef } from 'react';
import { REPORTED_MESSAGES, REPORT_REASONS, reportSchema } from '#domain/reports/rules.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSendReportMutation } from '../../../redux/api/reportsApi';
import { showSuccess } from '../../../services/toasts';
import { Button, ChipsField, Sheet, Text, TextField } from '../../kit';

const BLANK = { reason: '', note: '' };

function reasonsAbout(listing) {
  const { broker, scam, abuse } = REPORT_REASONS;
  if (!listing) return { broker, scam, abuse };
  return { ...REPORT_REASONS, ...(listing.purpose === 'sale' && { already_let: 'Already sold' }) };
}

function ReportForm({ listing, enquiryId, draftRef, onSent }) {
  const [sendReport] = useSendReportMutation();
  const { control, submit, isSubmitting, reset, subscribe } = useSchemaForm(reportSchema, BLANK);

  // A stray swipe closes a sheet, so what was typed is there when it opens again.
  useEffect(() => {
    reset(draftRef.current);
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => (draftRef.current = values),
    });
  }, [draftRef, reset, subscribe]);

  async function send(complaint) {
    await sendReport({ ...complaint, listingId: listing?.id, enquiryId }).unwrap();
    reset(BLANK);
    showSuccess('Reported. Our team will look into it.');
    onSent();
  }

  return (
    <>
      <Text color="label">
        They are not told who reported them.
        {enquiryId && ` Our team will read this thread’s last ${REPORTED_MESSAGES} messages.`}
      </Text>
      <ChipsField
        isRequired
        control={control}
        name="reason"
        label="What is wrong?"
        options={reasonsAbout(listing)}
      />
      <TextField multiline control={control} name="note" label="What happened?" />
      <Button title="Send report" writes isBusy={isSubmitting} onPress={submit(send)} />
    </>
  );
}

/**
 * Reports a listing or, given an `enquiryId`, that thread's other party. Also takes Sheet's props.
 * @param {{ listing?: object, enquiryId?: string }} props Give no listing to report a seeker.
 */
export function ReportSheet({ listing, enquiryId, ...sheetProps }) {
  const draftRef = useRef(BLANK);
  return (
    <Sheet {...sheetProps}>
      <ReportForm {...{ listing, enquiryId, draftRef }} onSent={sheetProps.onClose} />
    </Sheet>
  );
}
