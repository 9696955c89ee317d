// Plays the payer and the bank at card-provider.js, for the contract test's --sandbox.
const at = (path) => `${process.env.CARDS_URL}/sandbox/${path}`;

const moving =
  (move) =>
  ({ gatewayRef }) =>
    fetch(at(`${gatewayRef}/${move}`), { method: 'POST' });

export default {
  approve: moving('approve'),
  decline: moving('decline'),
  expire: moving('expire'),
  chargeBack: moving('chargeBack'),
  webhook: async ({ gatewayRef }) => (await fetch(at(`${gatewayRef}/webhook`))).json(),
};
