export const LEGAL_PAGES = {
  Terms: {
    title: 'Terms of use',
    parts: {
      'What Chaabi is':
        'A place where owners and seekers deal directly. We are not a broker or a party to your deal, and we never charge brokerage. You must be 18 or older.',
      Listings:
        'Post only property that you own or may let or sell, with true details and your own photos. Set no condition of religion, caste or diet. Our staff review the details and photos before a listing goes live. They do not visit it or check its title, so see it and its papers before you pay.',
      Payments:
        'A payment goes by credit card to the account that you name, with a fee that you see before confirming. We do not hold money in escrow. Never pay to visit a property.',
      'Agreements and estimates':
        'We prepare an agreement from your details; stamping, signing and registering it are up to you. Estimates come from asking prices. Neither is legal or financial advice.',
      'Services and loans':
        'Independent providers do home services, and you pay them directly. The lender alone decides on a loan.',
      'Fair use':
        'We may take down a listing or suspend an account for brokering, scams, false details or abuse.',
    },
  },
  Privacy: {
    title: 'Privacy notice',
    parts: {
      'What we keep':
        'Your number, name, city and any email, and what you create here: listings, messages, searches, addresses, requests, tenancies and payment records. Your phone keeps copies for use offline until you sign out. It also sends us your recent searches to find their new matches for Home, and we do not keep them.',
      'Devices and safety':
        'We keep when your account was last used, and the name, sign-in and last use of each signed-in device. After you sign out, the device and we keep a random code by which we know it for a year. So that nothing is done twice, we keep our answer to each change for an hour, a code for each thing that you create for 30 days, and a random code for each payment attempt that came to nothing.',
      'Who sees it':
        'A seeker who contacts you about your listing sees your name, your number and the property’s address and exact pin. Other members see your name, the pin only to about 100 metres, and the society and floor if you give them. An owner sees a seeker’s name, but never their number unless they send it. Someone about to pay you sees your payout account’s name, bank and last four digits. Those who share a rent book with you as your tenants see your UPI ID. Both sides of a rent book see all of it, with any co-tenants, joint owners and PANs named in it, and a landlord sees the name and last four digits of an account that their tenant pays its rent to. Someone whom you remove from a book that you have kept together keeps a copy. Our staff see what they need to verify a listing, fulfil a request or look into a report. They can read a conversation only if it is reported.',
      'Introductions and owners’ marks':
        'Your introduction goes only to owners whom you contact, with your number only if you include it. If an owner reports you, our staff can read what it tells that owner about your work. We erase it from a conversation when you withdraw it or block that owner, and from all of them when you delete it or your account. An owner’s quick replies, and the marks that they put on enquiries, are theirs alone.',
      'Visit hours and lettings':
        'Members see the free times in a listing’s visit hours, and never who has booked. When an owner says to whom a listing went, only those two people see it. We keep that until the listing is relisted or deleted, or either account is deleted.',
      'The open web':
        'A listing with “Show on the open web” ticked can be seen by anyone, with no account, and by search engines. They see the approved photos, facts, price and description, with the locality and either the society or the floor. They never see your name, number, address or pin, and their distances are measured from the centre of the locality. Listings posted before this choice existed stay with members unless you agree. You can take a listing off the open web at any time, in My listings. Its page stops at once, but a search engine or a chat may keep a copy that we cannot remove.',
      'Looking around without an account':
        'We keep no record of who you are, unless you tell us in Help. We count requests from your network address for a short while, to limit them. Your device keeps your city, recent searches and copies of what you have looked at, and what you were about to do when we asked you to sign in. It forgets the searches and copies when you sign in.',
      'Views and figures':
        'An owner sees how many people opened or saved their listing each day, and never who. To count you once, we keep until midnight a code made from your account, or from your network address and browser. Owners may be told how many saved searches a lower price would meet, if they belong to five people or more. Members see the month in which an owner joined and how soon they usually reply. Our staff see weekly totals, and the locality, kind of home and rounded budget of searches that found nothing, with nothing that says who searched.',
      'Who else gets it':
        'Our SMS provider gets your number and the texts we send. The payment gateway gets card and bank details, and the payer’s name, number, any email, network address and kind of device. Where it must check a payee, it also gets their mobile number and PAN, which we pass on and do not keep. A service provider gets the details of your booking. The lender gets your loan request, and only with your consent. The map provider sees which area you look at. There are no adverts or trackers.',
      'Cards and bank accounts':
        'We never store a card number, expiry or CVV, only the card’s network and last four digits. Of a bank account we keep the name, IFSC and last four digits, and a code by which we can recognise it but not read it. We keep each UPI ID that you add, whole, until you delete your account.',
      'Location and photos':
        'Your location is used only if you allow it, to find homes near you or to place a pin. We strip location and camera tags from every photo.',
      'Owner’s papers':
        'If you add a tax receipt or power bill, only our staff see it, and each opening is recorded. We erase it when they decide, when you withdraw it or close or delete the listing or your account, and after 14 days at most. It is in no backup. We keep only its kind, dates and outcome, and a listing shows the day on which one was accepted. We never ask for Aadhaar.',
      'When staff look you up':
        'To help you or to look into a report, our staff can find your account by its number, and see your listings, requests, payments and reports. We record who looked and when. Of a number with no account, we record only the last four digits.',
      'Places that you search near':
        'A search near your office, a saved address, a pin or where you are sends us that place, to about 100 metres and without your name for it. We keep that place only if you save the search, until you remove that search or delete your account. Owners never see it. Your phone keeps it with your recent searches, and forgets it when you sign out.',
      'Changing your number, payout account or UPI ID':
        'While a change waits, we keep the new number, account or UPI ID, and our staff see only how it ends. We keep that ending and the outcome for 90 days. For as long, we can recognise a number that your account has left, so that staff can undo a move that was not yours. Your tenants are told when your payout account or UPI ID changes.',
      'If your number changes hands':
        'After 90 days without use, signing in also needs your name and your payout account’s last four digits. If that fails, our staff see your email, your payout account’s bank and holder, and who shares a rent book with you, and may ring them. If the number’s new holder starts afresh, we tell the people you dealt with, keep your account for a year in case you ask for it, and then delete it.',
      'Writing to us':
        'Our staff read what you write in Help, with your name, your number and the thing that you ask about. We remove the card numbers and one-time codes that we can recognise. We keep a conversation for a year after it closes, or until you delete your account. If you write without signing in, we keep it and any number that you give for 30 days after it closes, and your device keeps the key to it until you remove it.',
      'Getting a copy':
        'Download my data, in Settings, gives you a file of what we keep about you. It leaves out what is private to other people, such as who has reported or blocked you, and our staff’s notes to each other.',
      'Deleting your account':
        'You can do so from Settings, except while a payment is going through. Payment records stay for 8 years for tax purposes, with no link to your account. People you dealt with keep their copy of a conversation, of a rent book with the names and payments in it, and any agreement that you shared. A listing that has been live stays as a closed one, without its address. A suspension or a block stays with your number, as a code by which we can recognise it but not read it. If you have been reported for a scam, brokering or abuse, we keep the report, that code and which payments were for the reported listing until our staff have decided. After that we keep only its reason and outcome.',
    },
  },
};
