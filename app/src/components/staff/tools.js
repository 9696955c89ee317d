/** The desk's pages that are not queues, in the order of their buttons. */
export const TOOLS = [
  { title: 'Providers', icon: 'users', screen: 'Providers' },
  { title: 'Who did what', icon: 'history', screen: 'StaffActivity' },
];
