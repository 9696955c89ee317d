import { deferred } from '../deferred';

export const helpRoutes = [
  { name: 'Help', component: deferred('HelpScreen'), path: 'help', audience: 'anyone' },
  {
    name: 'AskForHelp',
    component: deferred('AskForHelpScreen'),
    path: 'help/new',
    audience: 'anyone',
  },
  {
    name: 'HelpConversation',
    component: deferred('HelpConversationScreen'),
    path: 'help/:id',
    audience: 'anyone',
  },
  {
    name: 'StaffHelp',
    component: deferred('StaffHelpScreen'),
    path: 'staff/help/:id',
    audience: 'staff',
  },
];
