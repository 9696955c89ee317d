/** The desk's pages that are not queues, in the order of their buttons. */
export const TOOLS = [
  { title: 'Look up', icon: 'search', screen: 'LookUp' },
  { title: 'Providers', icon: 'users', screen: 'Providers' },
  { title: 'Figures', icon: 'bar-chart-2', screen: 'Figures' },
  { title: 'Who did what', icon: 'history', screen: 'StaffActivity' },
];
