/** What each of `ENQUIRY_FILTERS` says when it holds nothing. */
export const EMPTY_FILTERS = {
  all: {
    icon: 'inbox',
    title: 'No open enquiries',
    message: 'When someone asks about this listing, they appear here.',
  },
  fits: {
    icon: 'check-circle',
    title: 'Nobody is known to fit',
    message: 'People appear here when their introduction meets a term that your listing states.',
  },
  differs: {
    icon: 'alert-circle',
    title: 'Nobody differs',
    message: 'People appear here when their introduction misses a term that your listing states.',
  },
  unanswered: {
    icon: 'message-circle',
    title: 'Nobody is waiting',
    message: 'A new enquiry stays here until your first reply.',
  },
  visits: {
    icon: 'calendar',
    title: 'No visits ahead',
    message: 'Select some people under All, and invite them to visit.',
  },
  starred: {
    icon: 'star',
    title: 'Nobody is starred',
    message: 'Star the people whom you like. Only you see it.',
  },
  unlikely: {
    icon: 'thumbs-down',
    title: 'Nobody is marked unlikely',
    message: 'Select people to mark them now and answer them later. Only you see it.',
  },
  closed: {
    icon: 'lock',
    title: 'No closed enquiries',
    message: 'Those that you decline, or that are withdrawn, are kept here.',
  },
};
