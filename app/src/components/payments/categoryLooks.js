/** How each payment category is pictured, and what its payee's fields are called. */
export const CATEGORY_LOOKS = {
  rent: {
    icon: 'home',
    detail: 'Home, shop or office',
    heading: 'Pay rent',
    nameLabel: 'Landlord’s name',
    referenceHint: 'Optional, such as the flat or shop number',
  },
  education: {
    icon: 'book-open',
    detail: 'School, college or tuition',
    heading: 'Pay education fees',
    nameLabel: 'Institution',
  },
  token_deposit: {
    icon: 'key',
    detail: 'To hold a property',
    heading: 'Pay token or deposit',
    nameLabel: 'Owner’s name',
    referenceHint: 'Optional, such as the property’s name',
  },
  maintenance: {
    icon: 'office-building-outline',
    detail: 'Society charges',
    heading: 'Pay maintenance',
    nameLabel: 'Society’s name',
    referenceHint: 'Optional, such as your flat number',
  },
};
