import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../app/App.js';
import { CountingCommits } from './support/finding.js';
import { launch, press, sees, server } from './support/phone.js';

test('no frame of Home shows one city’s homes under another’s name', async () => {
  const seeker = await server.signIn({ cityId: 'chennai' });
  const colony = `Colony ${seeker.user.phoneE164.slice(-8)}`;
  await server.addListings([
    { cityId: 'chennai', locality: `Old ${colony}` },
    { cityId: 'greater_noida', locality: `Next ${colony}` },
  ]);
  const [oldHome, nextHome] = ['Old', 'Next'].map((word) => new RegExp(`${word} ${colony}`));
  const shows = (words) => screen.queryAllByText(words, { includeHiddenElements: true }).length > 0;
  let onFrame = () => {};
  (await launch(seeker)).unmount();
  render(
    <Profiler id="frames" onRender={() => onFrame()}>
      <App />
    </Profiler>,
    { wrapper: CountingCommits },
  );
  await sees(oldHome);

  const showedOldHome = new Set();
  onFrame = () => shows('New in Greater Noida') && showedOldHome.add(shows(oldHome));
  await press(/^Change city/);
  await press('Greater Noida');
  await press('Continue');
  await sees(nextHome);
  onFrame = () => {};
  expect([...showedOldHome]).toEqual([false]);
});
