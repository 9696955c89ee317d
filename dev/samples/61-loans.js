import { recordResponse, submitLoan } from '../../server/features/loans/leads.js';

export default {
  label: 'loan requests',
  async add(services, { seeker, owner, staff }) {
    const { id } = await submitLoan(services, seeker, { income: 1_40_000, amount: 55_00_000 });
    await recordResponse(services, staff, id, {
      move: 'contact',
      note: 'We will call you this week. Keep your last three salary slips ready.',
    });
    await submitLoan(services, owner, { income: 2_10_000, amount: 12_00_000 });
  },
};
