export const STAFF_ACCOUNTS = [
  { phoneE164: '+919000000001', name: 'Staff One', isStaff: true },
  { phoneE164: '+919000000002', name: 'Staff Two', isStaff: true },
];
export const SAMPLE_SEEKER = { phoneE164: '+919000000003', name: 'Sample Seeker' };
export const SAMPLE_OWNER = { phoneE164: '+919000000004', name: 'Sample Owner' };
