// Units such as lakh and sq yd are not here: domain/input knows those.

/** @type {import('../senses.js').Words} */
export const MONEY = {
  purpose: {
    rent: `for rent, on rent, to let, for rental, for lease, on lease, rent out, rent this,
      for renting, rent pe, rent par, rent ke liye, kiraye par, kiraye pe, kiraye ke liye,
      किराये पर, किराए पर, किराये के लिए, किराए के लिए, किराये हेतु, रेंट पर`,
    sale: `for sale, on sale, for resale, resale, sale, sell, selling, for sell, bikau, bikaau,
      bechna, बिकाऊ, बेचना, बिक्री`,
  },
  lease: 'lease, for lease, on lease',
  // What an amount beside the word is for.
  charge: {
    rent: `rent, rental, rnt, total rent, your share, rent per head, rent per person, per head rent,
      kiraya, kiraaya, bhada, किराया, भाड़ा, रेंट`,
    price: `price, priced, cost, rate, demand, demanding, asking, expected, expecting, keemat, kimat,
      daam, कीमत, दाम, मूल्य, रेट, डिमांड`,
    deposit: `deposit, deposite, dep, depo, security, security deposit, security amount, sd, advance,
      adv, rent as deposit, rent as advance, rent as security, rent in advance,
      डिपॉजिट, डिपाजिट, सिक्योरिटी, एडवांस, अग्रिम, जमानत`,
    maintenance: `maintenance, maintainance, maintanance, maintenence, maintainence, maint, mntc,
      maintenance cost, maintenance charge, society charge, cam, मेंटेनेंस, मेन्टेनेन्स, रखरखाव`,
    other: `brokerage, commission, booking, token, membership, fee, electricity, water bill,
      water charge, parking charge, food charge, dues, loan, emi, down payment, installment,
      discount, saving, worth, spent, rental income, income, current rent, current rental,
      rent coming, rental value, rented, circle rate, market rate, market price, registration,
      stamp duty, book with, book at, bought, purchased, amenities charge, maid, painting, setup cost, pin, pincode, onwards, bijli, बिजली, डाउन पेमेंट, बुकिंग, लोन`,
  },
  currency: '₹, rs, inr, rupee, rupay, rupaye, /-, /=, रु, रुपये, रुपए, रुपया',
  period: {
    month: `per month, / month, a month, monthly, pm, p m, / m, / mo, per mth, per mnth, per head,
      per person, per bed, / head, / person, / bed, mahina, महीना, प्रति माह, प्रति महीना, मासिक,
      / माह`,
    other: `per year, / year, yearly, annual, annually, per annum, pa, quarterly, per quarter,
      per day, / day, per night, per unit, / unit, per seat, / seat, per desk, सालाना`,
  },
  // Who pays an amount, where several share a home.
  payer: {
    each: `per head, per person, per bed, per cot, / head, / person, / bed, each, your share,
      rent per head, rent per person, per head rent`,
    all: 'total rent',
  },
  perSquareFoot: 'psf, psft',
  nothing: 'nil, nill, none, zero',
  // "Including maintenance" and "maintenance extra" give no amount for it.
  including: 'including, incl, inc, inclusive, inclusive of, excluding, excl, exclusive of, with',
  included: `included, inclusive, excluded, extra, separate, separately, additional, negotiable,
    as per, alag, alag se, sahit, अलग, सहित`,
  maintenanceIs: {
    inside: 'including, incl, inc, inclusive, inclusive of, with, included, sahit, सहित',
    apart: 'excluding, excl, exclusive of, without, excluded, extra, separate, alag, alag se, अलग',
  },
  shortestStay:
    'lock in, lock in period, minimum stay, min stay, minimum, min, kam se kam, कम से कम',
};
