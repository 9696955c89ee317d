import { screen } from '@testing-library/react-native';
import { fill, launch, press, sees, server } from './support/phone.js';

async function askAboutHouse() {
  await fill('Locality', 'vaishali');
  await press('Independent house');
  await fill('Area', '1000');
  await press('Calculate');
}

test('the calculator gives a range, with the market view beneath, to a guest too', async () => {
  await server.addListings(
    Array(6).fill({ cityId: 'ghaziabad', locality: 'Vaishali', type: 'house' }),
  );
  await launch(await server.signIn({ cityId: 'ghaziabad' }), 'calculator');
  await askAboutHouse();
  await sees('₹27,000–33,000');
  await sees('What similar homes ask');
  screen.unmount();

  await launch(server.nobody);
  await press('Look around first');
  await press('Ghaziabad');
  await press('Calculator');
  await askAboutHouse();
  await sees('₹27,000–33,000');
});
