import { reply, scriptedServer as server, signInOf } from '@/test/stand-ins';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { DEFAULT_NOTIFICATION_CHOICES } from '@tolotra/shared';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, Linking, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OfferDetail } from '@/components/offer-detail/offer-detail';
import { beginSession } from '@/lib/auth/session';
import { openUserData, UserDataContext } from '@/lib/offers/user-data';
import { pushGateway } from '@/lib/push/push-gateway';

import { SettingsTab } from './settings-tab';
import { Tabs } from './tabs';
import { WizardScreen } from './wizard-screen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Indian/Reunion' }] }));

const OFFER = {
  id: 'offer-1',
  title: 'Comptable junior',
  company: 'Société Exemple',
  city: null,
  remote: false,
  contractType: null,
  sector: null,
  skills: [],
  description: '',
  url: 'https://source.example/a-1042',
  postedAt: new Date().toISOString(),
  expiresAt: null,
  status: 'active',
  source: { name: 'source.example' },
  score: 27,
  breakdown: { sector: 0, skills: 15, city: 0, contract: 7, availability: 5, likes: 0 },
  swipe: null,
  favourite: false,
};

let data;
let backHandlers;

beforeEach(async () => {
  backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  await beginSession(signInOf('user-1'), 'en');
  data = await openUserData('user-1');
  // A finished mutation would otherwise keep jest waiting on its clean-up timer.
  data.client.setDefaultOptions({
    ...data.client.getDefaultOptions(),
    mutations: { gcTime: Infinity },
  });
  server.on('GET /profile', reply(200, { skills: [] }));
  server.on('PUT /notification-settings', reply(200));
  server.on('PUT /push-token', reply(204));
});

afterEach(() => {
  data.close();
});

async function show(element) {
  const wrapper = ({ children }) => (
    <UserDataContext value={data}>
      <QueryClientProvider client={data.client}>{children}</QueryClientProvider>
    </UserDataContext>
  );
  render(element, { wrapper });
  await waitFor(() => expect(data.client.isFetching()).toBe(0));
}

async function press(label) {
  const control = await screen.findByText(label);
  await act(async () => fireEvent.press(control));
}

async function layOutDeck() {
  fireEvent(await screen.findByTestId('card-stage'), 'layout', {
    nativeEvent: { layout: { height: 500 } },
  });
}

const pressBack = () => act(() => backHandlers.at(-1)());

test('Back goes to the wizard’s previous step, and is the system’s own on the first', async () => {
  await show(<WizardScreen />);
  await press('New job');
  await press('Next');
  await screen.findByText('Step 2 of 5');

  await pressBack();
  expect(screen.getByRole('radio', { name: 'New job', checked: true })).toBeTruthy();
  expect(backHandlers).toEqual([]);
});

test('acceptance 11: opening a push leads to the Feed, with the new offers', async () => {
  const onOpen = jest.spyOn(pushGateway, 'onOpen');
  server.on('GET /notification-settings', reply(200, DEFAULT_NOTIFICATION_CHOICES));
  server.on('GET /favourites', reply(200, { items: [], nextCursor: null }));
  server.on('GET /feed', reply(200, { items: [OFFER], nextCursor: null }));
  await show(
    <GestureHandlerRootView>
      <Tabs />
    </GestureHandlerRootView>,
  );
  await layOutDeck();
  await screen.findByText(OFFER.title);
  await press('Settings');

  const fresh = { ...OFFER, id: 'offer-2', title: 'Auditeur', score: 90 };
  server.on('GET /feed', reply(200, { items: [fresh, OFFER], nextCursor: null }));
  await act(async () => onOpen.mock.lastCall[0]());
  await layOutDeck();
  await within(await screen.findByTestId('offer-card')).findByText('Auditeur');
  expect(screen.getByRole('tab', { name: 'Feed', selected: true })).toBeTruthy();
});

describe('Detail', () => {
  test('Back closes it, unless its tab is hidden', async () => {
    const onClose = jest.fn();
    await show(<OfferDetail offer={OFFER} visible onClose={onClose} />);
    await pressBack();
    expect(onClose).toHaveBeenCalledTimes(1);

    screen.rerender(<OfferDetail offer={OFFER} visible={false} onClose={onClose} />);
    expect(backHandlers).toEqual([]);
  });

  test('the posting opens in the in-app browser, and a failed launch is said', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
    await show(<OfferDetail offer={OFFER} visible onClose={jest.fn()} />);
    await press('Open original posting');
    await screen.findByText('The source page could not be opened');

    await press('Open original posting');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(OFFER.url, expect.anything());
    await waitFor(() => expect(screen.queryByText(/could not be opened/)).toBeNull());
  });

  test('a link that is not a web page is not opened', async () => {
    openBrowserAsync.mockClear();
    await show(<OfferDetail offer={{ ...OFFER, url: 'tel:123' }} visible onClose={jest.fn()} />);
    await press('Open original posting');
    await screen.findByText('The source page could not be opened');
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });
});

describe('Settings', () => {
  const sent = (route) => server.requestsTo(route).map(({ body }) => body);

  function showSettings(mode) {
    server.on('GET /notification-settings', reply(200, { ...DEFAULT_NOTIFICATION_CHOICES, mode }));
    return show(<SettingsTab onReplayTutorial={jest.fn()} />);
  }

  test('choosing a mode sends the token with the platform, and the phone’s time zone', async () => {
    await showSettings('off');
    await press('Daily summary');
    await screen.findByRole('radio', { name: /Daily summary/, checked: true, disabled: false });

    expect(sent('PUT /push-token')).toEqual([
      { token: await pushGateway.getToken(), platform: Platform.OS },
    ]);
    expect(sent('PUT /notification-settings')).toEqual([
      { mode: 'daily', dailyTime: '18:00', minScore: 70, timezone: 'Indian/Reunion' },
    ]);
  });

  test('acceptance 11: a denied permission puts the mode back to off, with a hint', async () => {
    jest.spyOn(pushGateway, 'requestPermission').mockResolvedValueOnce(false);
    await showSettings('instant');
    await press('Daily summary');

    await screen.findByRole('radio', { name: /Off/, checked: true, disabled: false });
    expect(sent('PUT /notification-settings')).toMatchObject([{ mode: 'off' }]);
    expect(sent('PUT /push-token')).toEqual([]);
    await press('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await press('Daily summary');
    await screen.findByRole('radio', { name: /Daily summary/, checked: true, disabled: false });
    expect(screen.queryByText(/Notifications are blocked/)).toBeNull();
  });

  test('Back cancels a dialog', async () => {
    await showSettings('off');
    await press('Delete account');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('Delete your account?')).toBeNull();
    expect(sent('DELETE /account')).toEqual([]);
  });
});
