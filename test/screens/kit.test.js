import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { SECOND } from '#domain/basics/time.js';
import { Markers } from '../../app/src/components/common/map/Markers.js';
import {
  Button,
  PagedList,
  Sheet,
  SheetProvider,
  StepContent,
  Text,
} from '../../app/src/components/kit/index.js';
import { LEGAL_PAGES } from '../../app/src/constants/legal.js';
import { request } from '../../app/src/redux/api/request.js';
import { createAppStore } from '../../app/src/redux/store.js';
import { http } from '../../app/src/services/http.js';
import { launch, press, sees, server } from './support/phone.js';

const { store } = createAppStore();
const wrapper = ({ children }) => (
  <Provider store={store}>
    <SheetProvider>{children}</SheetProvider>
  </Provider>
);

test('a phone’s second touch is ignored, and a screen reader’s second press is not', () => {
  const onPress = jest.fn();
  render(<Button title="Next" onPress={onPress} />, { wrapper });
  const button = screen.getByRole('button');
  for (const timestamp of [1000, 1400])
    fireEvent.press(button, { nativeEvent: { pageX: 90, pageY: 700, timestamp } });
  expect(onPress).toHaveBeenCalledTimes(1);

  const talkBack = () => button.props.onClick({ nativeEvent: { timeStamp: 1500 } });
  const voiceOver = () => button.props.onAccessibilityTap({ nativeEvent: { timeStamp: 1500 } });
  for (const activate of [voiceOver, voiceOver, talkBack, talkBack]) activate();
  expect(onPress).toHaveBeenCalledTimes(5);
  screen.rerender(<Button title="Next" onPress={onPress} disabled />);
  expect(screen.getByRole('button').props.onAccessibilityTap).toBeUndefined();
});

test('markers only ever join at the end of those that stay', () => {
  const markers = (keys) => (
    <Markers markers={[...keys].map((key) => ({ key, label: key, lat: 0, lng: 0 }))} />
  );
  render(markers('bdf'));
  screen.rerender(markers('afcb'));
  const labels = screen.getAllByTestId('marker').map(({ props }) => props.accessibilityLabel);
  expect(labels.join('')).toBe('bfac');
});

test('a network error after 15 seconds is a timeout, as Android reports one', async () => {
  const clock = jest.spyOn(Date, 'now');
  jest.spyOn(http, 'request').mockImplementationOnce(async () => {
    clock.mockReturnValue(Date.now() + 15 * SECOND);
    throw Object.assign(new Error('Network Error'), { code: 'ERR_NETWORK' });
  });
  const { error } = await request('/me', { dispatch: async () => true, signal: {} });
  clock.mockRestore();
  expect(error.code).toBe('timeout');
});

test('a list whose end was reached during a refresh still offers its next page', async () => {
  const query = {
    currentData: { pages: [{ items: [{ id: 'only' }] }] },
    hasNextPage: true,
    fetchNextPage: jest.fn(),
  };
  const list = (isFetching) => (
    <PagedList query={{ ...query, isFetching }} renderItem={({ item }) => <Text>{item.id}</Text>} />
  );
  render(list(true), { wrapper });
  await sees('only');
  screen.rerender(list(false));
  await press('Load more');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('a screen that throws leaves the app running, and can be tried again', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.replaceProperty(LEGAL_PAGES.Terms, 'parts', null);
  await launch(server.nobody);
  await press('Terms of use');
  await sees('This screen could not be shown');
  fault.restore();
  await press('Retry');
  await sees('What Chaabi is');
  complaints.mockRestore();
});

test('a screen reader reaches only the sheet on top, and the page again once all have closed', () => {
  const layers = (open) => (
    <>
      <Text>Page</Text>
      <Sheet isOpen={open >= 1} title="Form" />
      <Sheet isOpen={open >= 2} title="Question" />
    </>
  );
  render(layers(0), { wrapper });
  for (const open of [1, 2, 1, 0]) {
    screen.rerender(layers(open));
    const reached = screen.getAllByText(/Page|Form|Question/).map(({ props }) => props.children);
    expect(reached).toEqual([['Page', 'Form', 'Question'][open]]);
  }
});

test('a step is visible even if its animation never runs', () => {
  render(
    <StepContent>
      <Text>Code</Text>
    </StepContent>,
  );
  expect(screen.getByText('Code')).toBeVisible();
});

test('before sign-in, the legal pages name the operator and the grievance officer', async () => {
  const { name, grievanceContact } = await server.nobody.get('/operator');
  await launch(server.nobody);
  await press('Privacy notice');
  await sees(new RegExp(`^${name}`));
  await sees(new RegExp(`${grievanceContact}$`));
});

if (Platform.OS === 'android') {
  test('Back closes the sheet on top, also after the one beneath has redrawn', () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const closed = [];
    const top = <Sheet isOpen onClose={() => closed.push('top')} />;
    const sheets = () => (
      <>
        <Sheet isOpen onClose={() => closed.push('beneath')} />
        {top}
      </>
    );
    render(sheets(), { wrapper });
    screen.rerender(sheets());
    const [, latestListener] = listen.mock.lastCall;
    act(() => void latestListener());
    expect(closed).toEqual(['top']);
  });
}
