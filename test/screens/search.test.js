import { screen } from '@testing-library/react-native';
import { control, fill, launch, pickDate, press, sees, server } from './support/phone.js';

test('a seeker goes from Home to a locality, filters it, and finds the search again', async () => {
  const seeker = await server.signIn({ cityId: 'faridabad' });
  // The server is shared, so these listings get a locality of their own.
  const locality = `Colony ${seeker.user.phoneE164.slice(-8)}`;
  const here = { cityId: 'faridabad', locality, type: 'shared_flat' };
  await server.addListings([
    { ...here, title: 'Free now', price: 9000 },
    { ...here, title: 'Free much later', price: 9000, availableFrom: '2090-02-02' },
    { ...here, title: 'Over budget', price: 19_000 },
  ]);

  await launch(seeker);
  await sees('New in Faridabad');
  await press(/^Choose a locality/);
  await fill('Locality', locality);
  await press(/^Search for/);
  await sees('3 homes for rent');

  await press('Filters');
  await press('Shared flat');
  await fill('Minimum budget', '20k');
  await fill('Maximum budget', '15,000');
  await press(/^Apply/);
  await sees('Budget minimum must be at most budget maximum');
  await fill('Minimum budget', '8000');
  await pickDate('Available from', '2090-02-01');
  await press(/^Apply/);
  await sees('1 property for rent');
  await sees('Free now');

  await press('For sale');
  await sees('No properties match; widen budget or area');
  await press('Home');
  await press(/^Search again: .*Shared flat/);
  await sees('1 property for rent');

  await press('Show map');
  await control('Show list');
  expect(screen.queryByText('1 property for rent')).toBeNull();
});
