export const LEGAL_PAGES = {
  Terms: {
    title: 'Terms of use',
    parts: {
      'What Chaabi is':
        'A place where owners and seekers deal directly. We are not a broker or a party to your deal, and we never charge brokerage. You must be 18 or older.',
      Listings:
        'Post only property that you own or may let or sell, with true details and your own photos. Our staff review the details and photos before a listing goes live. They do not visit it or check its title, so see it and its papers before you pay.',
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
        'Your number, name, city and any email, and what you create here: listings, messages, searches, addresses, requests, tenancies and payment records.',
      'Who sees it':
        "A seeker who contacts you about your listing sees your number and the property's address. An owner never sees a seeker's number unless the seeker sends it. Our staff see what they need to verify a listing, fulfil a request or look into a report.",
      'Who else gets it':
        'Our SMS provider gets your number and the texts we send. The payment gateway gets card and bank details. A service provider gets the details of your booking. The lender gets your loan enquiry, and only with your consent. There are no adverts or trackers.',
      'Cards and bank accounts':
        'We never store a card number, expiry or CVV. Of cards and bank accounts we keep the last four digits.',
      'Location and photos':
        'Your location is used only if you allow it, to find homes near you or to place a pin. We strip location and camera tags from every photo.',
      'Deleting your account':
        'You can do so from Profile at any time. Payment records stay for 8 years for tax purposes, with no link to you. People you dealt with keep their side of a conversation, agreement or tenancy.',
    },
  },
};
