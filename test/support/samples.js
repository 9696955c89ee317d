import { addSampleContent } from '../../dev/samples/index.js';

/** With the sweeps stopped, as in `npm start`: they would judge half-made samples by today's clock. */
export async function fillWithSamples({ app, services }) {
  await app.sweeps.stop();
  await addSampleContent(services);
  app.sweeps.start();
}
