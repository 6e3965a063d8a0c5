import { reply, scriptedServer, settle } from '@/test/stand-ins';
import { openAs, scoredOffers, serveFeed } from '@/test/offers';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { AccessibilityInfo, BackHandler, StyleSheet } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { UserDataContext } from '@/lib/offers/user-data';

import { FeedTab } from './feed-tab';

const HIDDEN_TOO = { includeHiddenElements: true };
const pass = (ms = 0) =>
  act(async () => {
    await settle();
    await jest.advanceTimersByTimeAsync(ms);
    await settle();
  });
const layOut = () =>
  fireEvent(screen.getByTestId('card-stage'), 'layout', {
    nativeEvent: { layout: { height: 420 } },
  });
const swipes = () =>
  scriptedServer.requestsTo('POST /swipes').map(({ body }) => `${body.action} ${body.offerId}`);
const topCard = () => within(screen.getByTestId('offer-card'));

async function drag(translationX) {
  await act(() => {
    fireGestureHandler(getByGestureTestId('card-drag'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]);
  });
  await pass();
}

async function showFeed(props = {}) {
  serveFeed(scoredOffers(20));
  scriptedServer.on('POST /swipes', reply(201));
  scriptedServer.on('GET /profile', reply(200, { skills: ['sage'] }));
  scriptedServer.on('PUT /favourites/offer-1', reply(204));
  const data = await openAs('ana');
  const tree = (more) => (
    <StrictMode>
      <UserDataContext value={data}>
        <QueryClientProvider client={data.client}>
          <GestureHandlerRootView>
            <FeedTab visible teaching={false} {...props} {...more} />
          </GestureHandlerRootView>
        </QueryClientProvider>
      </UserDataContext>
    </StrictMode>
  );
  render(tree());
  layOut();
  await pass(10);
  await pass(10);
  return (more) => screen.rerender(tree(more));
}

// gesture-handler calls findNodeHandle, and StrictMode reports each call with a page of stack.
const report = console.error;
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  if (!parts.includes('findNodeHandle')) report(...parts);
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the deck', () => {
  test('one gesture after many renders queues one swipe, of the card on show', async () => {
    const rerender = await showFeed();
    for (let count = 0; count < 10; count += 1) rerender();
    await drag(150);
    expect(swipes()).toEqual(['like offer-1']);
    expect(topCard().getByText('Comptable 2')).toBeTruthy();
  });

  test('the next card is not remounted when it becomes the top one', async () => {
    await showFeed();
    const waiting = screen.getByText('Comptable 2', HIDDEN_TOO);
    await drag(-150);
    expect(screen.getAllByText(/^Comptable/, HIDDEN_TOO)).toHaveLength(2);
    await pass(1000);
    expect(topCard().getByText('Comptable 2') === waiting).toBe(true);
    expect(screen.getAllByText(/^Comptable/, HIDDEN_TOO)).toHaveLength(2);
  });

  test("a screen reader's actions take the same path, and it sees only the top card", async () => {
    await showFeed();
    expect(screen.getAllByText(/^Comptable/)).toHaveLength(1);
    for (const actionName of ['favourite', 'pass']) {
      fireEvent(screen.getByTestId('offer-card'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
      await pass(1000);
    }
    expect(swipes()).toEqual(['like offer-1', 'pass offer-2']);
    expect(scriptedServer.requestsTo('PUT /favourites/offer-1')).toHaveLength(1);
  });
});

describe('the tutorial', () => {
  test("the finger's layer is later, and higher in zIndex and elevation, than every card", async () => {
    await showFeed({ teaching: true });
    const isLayer = ({ type, props }) => typeof type === 'string' && /-layer$/.test(props.testID);
    const layers = screen.getByTestId('card-stage').findAll(isLayer);
    const finger = layers.pop();
    expect(finger.props).toMatchObject({ testID: 'tutorial-finger-layer', pointerEvents: 'none' });
    expect(layers).toHaveLength(2);
    const fingerStyle = StyleSheet.flatten(finger.props.style);
    for (const card of layers) {
      const { zIndex, elevation } = StyleSheet.flatten(card.props.style);
      expect(fingerStyle.zIndex).toBeGreaterThan(zIndex);
      expect(fingerStyle.elevation).toBeGreaterThan(elevation);
    }
  });

  test('a screen reader gets the instructions once, not the deck, and then the card', async () => {
    const focus = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();
    const rerender = await showFeed({ teaching: true });
    await pass(1000);
    expect(
      screen.getAllByLabelText(/Swipe right.*Swipe left.*Tap the card.*does not apply/),
    ).toHaveLength(1);
    expect(screen.getAllByRole('button')).toHaveLength(1);
    expect(screen.queryByText('Comptable 1')).toBeNull();
    expect(focus).toHaveBeenCalledTimes(1);

    rerender({ teaching: false });
    layOut();
    await pass(1000);
    expect(focus).toHaveBeenCalledTimes(2);
    expect(focus.mock.lastCall[0].props.testID).toBe('offer-card');
  });

  test('a double tap on Got it does not swipe the card that comes after', async () => {
    const rerender = await showFeed({ teaching: true });
    rerender({ teaching: false });
    layOut();
    await pass(200);
    fireEvent.press(screen.getByTestId('deck-like'));
    await pass(1000);
    expect(swipes()).toEqual([]);
    fireEvent.press(screen.getByTestId('deck-like'));
    await pass();
    expect(swipes()).toEqual(['like offer-1']);
  });

  test("Android's Back dismisses it", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const onTaught = jest.fn();
    await showFeed({ teaching: true, onTaught });
    expect(listen.mock.lastCall[1]()).toBe(true);
    expect(onTaught).toHaveBeenCalledTimes(1);
  });
});
