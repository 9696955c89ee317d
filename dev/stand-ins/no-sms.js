/** @type {import('../../server/plumbing/sms.js').SmsSender} */
export default { send: async () => {} };
