/** What an owner is told wherever they can put a listing on the open web. */
export const OPEN_WEB = {
  show: 'Show on the open web',
  meaning:
    'On the open web, anyone can find the photos, facts and price, but never your name, number, address or pin.',
  shown: 'Now on the open web',
};
