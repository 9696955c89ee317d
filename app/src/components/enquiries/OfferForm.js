import { formatRupees } from '#domain/basics/rupees.js';
import { addDays, istDate } from '#domain/basics/time.js';
import { groupDigits } from '#domain/basics/words.js';
import { OFFER, OFFER_DAYS_AHEAD, doubtsAbout, offerFormSchema } from '#domain/enquiries/offers.js';
import { serverNow } from '../../services/serverClock';
import {
  useConfirm,
  useSheetForm,
  AmountField,
  Button,
  DateField,
  DepositField,
  Fact,
} from '../kit';

const LABELS = {
  rent: { price: 'Monthly rent', deposit: 'Deposit', startDate: 'Move-in date' },
  sale: { price: 'Price', deposit: 'Token amount', startDate: 'Complete by' },
};

/** Starts from the latest offer, or else from what the listing asks. */
export function OfferForm({ enquiry: { listing, offer }, onSubmit }) {
  const confirm = useConfirm();
  const today = istDate(serverNow());
  const { price, deposit, startDate = '' } = offer ?? listing;
  const { control, submit, isSubmitting } = useSheetForm(offerFormSchema(listing, serverNow), {
    price: groupDigits(price),
    deposit: groupDigits(deposit ?? ''),
    startDate,
  });
  const fieldFor = (name) => ({ control, name, label: LABELS[listing.purpose][name] });

  async function sendIfMeant(terms) {
    const doubts = doubtsAbout(terms, listing);
    const question = {
      title: 'Send this offer?',
      message: [OFFER.describe(terms, listing), ...doubts].join('\n'),
      confirmTitle: 'Yes, send it',
      cancelTitle: 'Keep editing',
    };
    if (doubts.length === 0 || (await confirm(question))) await onSubmit(terms);
  }

  return (
    <>
      <Fact label="Listed at" value={formatRupees(listing.price)} />
      <AmountField {...fieldFor('price')} isRequired />
      {listing.purpose === 'rent' ? (
        <DepositField {...fieldFor('deposit')} rentName="price" />
      ) : (
        <AmountField {...fieldFor('deposit')} />
      )}
      <DateField
        {...fieldFor('startDate')}
        isRequired
        min={today}
        max={addDays(today, OFFER_DAYS_AHEAD)}
      />
      <Button title="Send offer" writes isBusy={isSubmitting} onPress={submit(sendIfMeant)} />
    </>
  );
}
