import { fill, launch, press, sees, server } from './support/phone.js';

test('the calculator gives a range, with the market view beneath', async () => {
  await server.addListings(
    Array(6).fill({ cityId: 'ghaziabad', locality: 'Vaishali', type: 'house' }),
  );
  await launch(await server.signIn({ cityId: 'ghaziabad' }), 'calculator');
  await fill('Locality', 'vaishali');
  await press('Independent house');
  await fill('Area', '1000');
  await press('Calculate');
  await sees('₹27,000–33,000');
  await sees('What similar homes ask');
});
