const TO_BOOK = 'Sign in to book a service';
const FOR_AGREEMENTS = 'Sign in to get a rental agreement';
const FOR_UPDATES = 'Sign in to read your updates';

const REASONS = new Map(
  Object.entries({
    // By errand.
    contact: 'Sign in to contact the owner',
    visit: 'Sign in to book a visit',
    shortlist: 'Sign in to add this to your shortlist',
    saveSearch: 'Sign in to save this search',
    map: 'Sign in to see the map',
    nearMe: 'Sign in to search near you',
    report: 'Sign in to report this listing',
    more: 'Sign in to see more results',
    comparison: 'Sign in to see the whole comparison',
    // By screen.
    ListingDetail: 'Sign in to see this listing',
    ChoosePlaces: 'Sign in to search near work or college',
    Shortlist: 'Sign in to keep a shortlist',
    Compare: 'Sign in to compare your shortlist',
    Enquiries: 'Sign in to talk to owners',
    Thread: 'Sign in to read this conversation',
    Profile: 'Sign in to see your account',
    Inbox: FOR_UPDATES,
    LinkedNotice: FOR_UPDATES,
    PostListing: 'Sign in to post your property',
    Pay: 'Sign in to pay by credit card',
    Services: TO_BOOK,
    BookService: TO_BOOK,
    Agreements: FOR_AGREEMENTS,
    RequestAgreement: FOR_AGREEMENTS,
    Tenancies: 'Sign in to see your rent book',
    Loans: 'Sign in to ask about a loan',
  }),
);

/** @param {string} purpose The kind of an errand, or the name of a screen. */
export const signInReason = (purpose) => REASONS.get(purpose) ?? 'Sign in to open this page';
