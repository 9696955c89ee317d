import { addMonths } from '#domain/basics/months.js';
import { istDate } from '#domain/basics/time.js';
import { deliverDraft } from '../../server/features/agreements/delivery.js';
import { requestAgreement } from '../../server/features/agreements/requests.js';
import { takeUp } from '../../server/features/agreements/staff-moves.js';

export default {
  label: 'agreements',
  async add(services, { seeker, owner, staff }) {
    const flat = {
      landlordName: owner.name,
      tenantName: seeker.name,
      address: 'Flat 402, Sample Residency, 5th Cross, Whitefield, Bangalore 560066',
      cityId: 'bangalore',
      use: 'residential',
      rent: 32_000,
      deposit: 150_000,
      startDate: addMonths(`${istDate(services.clock.now()).slice(0, 7)}-01`, 1),
      termMonths: 11,
      lockInMonths: 3,
      noticeMonths: 1,
    };
    const { id, version } = await requestAgreement(services, seeker, flat);
    await deliverDraft(services, staff, id, await takeUp(services, staff, id, { version }));

    await requestAgreement(services, owner, {
      ...flat,
      tenantName: 'Sample Traders',
      address: 'Shop 7, Sample Arcade, Baner Road, Baner, Pune 411045',
      cityId: 'pune',
      use: 'commercial',
      rent: 55_000,
      deposit: 330_000,
      termMonths: 36,
      lockInMonths: 12,
      noticeMonths: 3,
    });
  },
};
