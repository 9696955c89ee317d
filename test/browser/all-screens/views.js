/**
 * @typedef {object} View A screen, or one tab of a screen.
 * @property {string} route
 * @property {string} [tab] Tells apart the views of one route.
 * @property {'visitor' | 'guest' | 'newcomer' | 'seeker' | 'owner' | 'staff'} who
 * @property {object} [params]
 * @property {string} [of] The sample that it is about, which gives it further params.
 * @property {string | RegExp} filled Words that it shows on the sample content.
 * @property {string | RegExp} [empty] Words that it shows on a new installation, if it can be empty.
 * @property {boolean} [needsNoServer] It shows its `filled` words without asking for anything.
 * @property {boolean} [needsOwnPage] The tabs beneath hold its reads, so any earlier Retry fills it.
 * @property {string[]} [signsOutBy] Buttons that end its person's sign-in without asking.
 */

const seenBy = (who, views) => views.map((view) => ({ who, ...view }));

const queue = (name, filled, empty) => ({
  route: 'StaffDesk',
  tab: name,
  params: { queue: name },
  filled,
  empty,
});

/**
 * The app keeps what it has loaded, and then has no failure to show. So two views that read the same
 * thing are given to different people, and a view comes before any that reads its thing in passing.
 * @type {View[]}
 */
export const VIEWS = [
  { who: 'visitor', route: 'SignIn', filled: 'Send code', needsNoServer: true },
  { who: 'visitor', route: 'StopChange', of: 'stopLink', filled: 'Stop this change' },
  { who: 'visitor', route: 'LookAround', filled: 'Which city?', needsNoServer: true },
  ...seenBy(
    'guest',
    [
      // Its link gives the guest a city, without which Home's would open sign-in.
      { route: 'Search', params: { cityId: 'bangalore' }, filled: /for rent$/ },
      { route: 'Home', filled: /sq ft · / },
      { route: 'ListingDetail', of: 'publicListing', filled: 'See it on the map' },
      { route: 'Help', filled: 'My code has not come', needsNoServer: true },
      { route: 'Shortlist', filled: 'Sign in to keep a shortlist', needsNoServer: true },
      { route: 'PostListing', filled: 'Sign in to post your property', needsNoServer: true },
    ].map((view) => ({ ...view, tab: 'guest' })),
  ),
  {
    who: 'newcomer',
    route: 'Welcome',
    filled: 'Welcome to Chaabi',
    needsNoServer: true,
    signsOutBy: ['Sign out'],
  },

  ...seenBy('seeker', [
    { route: 'SavedSearches', filled: /HSR Layout/, empty: 'No saved searches' },
    { route: 'Loans', filled: 'Your requests', empty: 'Ask about a loan', needsOwnPage: true },
    { route: 'Home', filled: /sq ft · /, empty: 'Post Property', needsOwnPage: true },
    { route: 'Search', filled: /for rent$/, empty: /^No properties match/ },
    { route: 'ChooseLocality', filled: 'Well-known localities', needsNoServer: true },
    { route: 'ChoosePlaces', filled: 'Drop a pin', needsNoServer: true },
    { route: 'ListingDetail', of: 'listing', filled: 'The whole cost' },
    { route: 'Compare', filled: 'Deposit', empty: 'Nothing to compare yet', needsOwnPage: true },
    { route: 'Compare', tab: 'shared', of: 'comparison', filled: 'Deposit' },
    { route: 'Enquiries', filled: 'Sample Owner', empty: 'No enquiries sent' },
    { route: 'Thread', of: 'enquiry', filled: 'It is. Who would be staying?' },
    { route: 'Deal', of: 'deal', filled: 'Rented to you' },
    { route: 'Inbox', filled: /^(just now|.+ ago)$/, empty: 'Nothing new' },
    { route: 'Notice', of: 'notice', filled: 'Loan request sent' },
    {
      route: 'LinkedNotice',
      params: { k: 'bbbbbbbb' },
      filled: 'This update is not in your inbox',
    },
    { route: 'Calculator', filled: 'Calculate', needsNoServer: true },
    { route: 'Rewards', filled: 'Cashback earned', empty: 'No cashback yet' },
    { route: 'Pay', filled: 'Sample Landlord', empty: /^Whoever you pay is saved/ },
    { route: 'Pay', tab: 'again', of: 'payee', filled: /^Credit card number/ },
    { route: 'Payments', filled: 'Sample Landlord', empty: 'No payments yet' },
    { route: 'Receipt', of: 'payment', filled: 'Share receipt' },
    { route: 'Agreements', filled: /Sample Residency/, empty: 'No agreements yet' },
    { route: 'RequestAgreement', filled: 'Submit request', needsNoServer: true },
    { route: 'Agreement', of: 'agreement', filled: /Sample Residency/ },
    { route: 'Document', of: 'document', filled: '100%' },
    { route: 'Tenancies', filled: /Sample Court/, empty: 'No tenancies yet' },
    { route: 'NewTenancy', filled: 'Open rent book', needsNoServer: true },
    { route: 'Tenancy', of: 'tenancy', filled: /Sample Court/ },
    { route: 'Services', filled: 'Painting', needsNoServer: true },
    {
      route: 'Services',
      tab: 'bookings',
      params: { tab: 'bookings' },
      filled: 'Plumber',
      empty: 'No bookings yet',
    },
    { route: 'Booking', of: 'quotedBooking', filled: '₹3,400' },
    { route: 'Addresses', filled: /Sample Residency/, empty: 'No saved addresses' },
    { route: 'HelpConversation', of: 'help', filled: 'We have answered' },
    { route: 'AskForHelp', filled: 'Send', needsNoServer: true },
    { route: 'Help', filled: 'Do I pay any brokerage?', needsNoServer: true },
    { route: 'Profile', filled: 'Sample Seeker', needsNoServer: true },
    { route: 'ChangeNumber', filled: 'I have lost this number', needsNoServer: true },
    { route: 'CityPicker', filled: 'Which city?', needsNoServer: true },
    { route: 'Settings', filled: 'Delete account', needsNoServer: true },
    { route: 'Devices', filled: 'This device' },
    { route: 'Terms', filled: 'Terms of use', needsNoServer: true },
    { route: 'Privacy', filled: 'Privacy notice', needsNoServer: true },
    { route: 'DeleteAccount', filled: 'What stays', needsNoServer: true },
  ]),

  ...seenBy('owner', [
    { route: 'Shortlist', filled: /sq ft/, empty: 'Nothing shortlisted yet' },
    { route: 'MyListings', filled: /^₹/, empty: /^No live listings/ },
    { route: 'ListingEnquiries', of: 'listing', filled: 'Seeker 1' },
    { route: 'ListingStats', of: 'listing', filled: 'Views, last 14 days' },
    { route: 'PostListing', filled: 'Next', needsNoServer: true },
    { route: 'PostListing', tab: 'edit', of: 'listing', filled: 'This listing is live' },
    { route: 'ListingPapers', of: 'listing', filled: 'We never ask for Aadhaar' },
    { route: 'Payouts', filled: 'Sample Seeker', empty: 'Nothing received yet' },
    { route: 'PayoutAccount', filled: 'Save account', needsNoServer: true },
    {
      route: 'Tenancies',
      tab: 'landlord',
      params: { role: 'landlord' },
      filled: /Sample Market/,
      empty: /^Add a home or shop that you let/,
    },
    { route: 'Lettings', filled: /Sample Market/, empty: 'Nothing is overdue' },
    { route: 'RentEntries', of: 'shop', filled: 'Recorded by the landlord' },
    { route: 'RentMonth', of: 'rentMonth', filled: '₹28,000' },
    {
      route: 'BookService',
      params: { category: 'interior' },
      filled: /^Budget/,
    },
  ]),

  ...seenBy('staff', [
    queue('listings', /^₹/, 'No listings to verify'),
    queue('reports', /watchman/, 'No open reports'),
    queue('help', 'Unproven', 'Nobody is waiting for help'),
    queue('papers', 'Power bill', 'No papers to check'),
    queue('agreements', /Sample Traders/, 'No agreements to fulfil'),
    queue('bookings', 'Plumber', 'No open bookings'),
    queue('management', 'Property management', 'No management requests'),
    queue('loans', '₹12,00,000', 'No loan requests waiting'),
    queue('payments', '₹4,750', 'No payment is stuck'),
    queue('changes', '••4444', 'No change is waiting'),
    queue('recoveries', 'Sample Returner', 'Nobody is locked out'),
    { route: 'Recovery', of: 'recovery', filled: 'returner@example.com' },
    { route: 'StaffNumber', filled: 'Mobile number', needsNoServer: true },
    { route: 'ReviewListing', of: 'queuedListing', filled: 'Approve' },
    { route: 'Report', of: 'report', filled: /watchman/ },
    { route: 'AllReports', filled: /watchman/, empty: 'No reports yet' },
    { route: 'ListingStanding', of: 'listing', filled: 'Take down' },
    { route: 'Suspensions', filled: 'Lift suspension', empty: 'Nobody is suspended' },
    { route: 'Agreement', tab: 'review', of: 'queuedAgreement', filled: /Sample Arcade/ },
    { route: 'CorrectAgreement', of: 'agreement', filled: 'Save details' },
    { route: 'StaffBooking', of: 'quotedBooking', filled: '₹3,400' },
    { route: 'StaffLoan', of: 'loan', filled: 'Sample Owner' },
    { route: 'StaffHelp', of: 'help', filled: 'Open the agreement' },
    { route: 'StaffPayment', of: 'payment', filled: 'Refund' },
    // The walk's own empty searches fill it, so figures.test.js has its empty state.
    { route: 'Figures', filled: 'Time to verify' },
    { route: 'StaffPaper', of: 'paper', filled: 'Accept' },
    { route: 'LookUp', filled: 'Mobile number', needsNoServer: true },
    { route: 'StaffActivity', filled: /Staff Two/, empty: 'Nothing yet' },
    { route: 'Providers', filled: /^Sample /, empty: 'No providers here yet' },
    { route: 'Provider', of: 'provider', filled: /^Trades/ },
    { route: 'Address', filled: 'Save address' },
  ]),
];
