import {
  killApp,
  NO_ANSWER,
  refusal,
  reply,
  scriptedServer as server,
  settle,
  signInOf,
} from '@/test/stand-ins';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { writeSaved } from '@/lib/storage/saved-values';

import { TolotraApp } from './root';

const mockSignedIn = jest.fn();
jest.mock('./signed-in-loader', () => ({
  loadSignedInApp: jest.fn(),
  SignedInLoader: () => mockSignedIn(),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

const REQUEST = 'POST /auth/request-code';
const VERIFY = 'POST /auth/verify';
const codeInput = () => screen.getByTestId('code-input');
const button = (name) => screen.getByRole('button', { name });
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name) {
  fireEvent.press(button(name));
  await act(settle);
}

async function type(testID, ...texts) {
  const { onChangeText } = screen.getByTestId(testID).props;
  act(() => texts.forEach((text) => onChangeText(text)));
  await act(settle);
}

async function open() {
  render(<TolotraApp />);
  await act(settle);
}

async function restart() {
  screen.unmount();
  killApp();
  await open();
}

async function askForCode(answer = reply(204, '', { 'retry-after': '60' })) {
  server.on(REQUEST, answer);
  await type('phone-number', '034 12 345 67');
  await press('Send code');
}

beforeEach(async () => {
  jest.useFakeTimers();
  mockSignedIn.mockReset().mockReturnValue(null);
  await writeSaved('language', 'en');
  await open();
});
afterEach(() => jest.useRealTimers());

test('the code goes into one labelled input that asks the phone for the SMS', async () => {
  await askForCode();
  await type('code-input', '7');

  expect(screen.getByLabelText('6-digit code').props).toMatchObject({
    autoComplete: Platform.OS === 'android' ? 'sms-otp' : 'one-time-code',
    textContentType: 'oneTimeCode',
    importantForAutofill: 'yes',
    inputMode: 'numeric',
  });
  expect(codeInput().props.maxLength).toBeUndefined();
  expect(screen.queryByText('7')).toBeNull();
  expect(screen.getByText('7', { includeHiddenElements: true })).toBeTruthy();
});

test('an autofill that arrives digit by digit, the last twice, is checked once', async () => {
  server.on(VERIFY, reply(200, signInOf('ana')));
  await askForCode();
  await type('code-input', '0', '01', '012', '0123', '01234', '012345', '012345');

  expect(server.requestsTo(VERIFY).map(({ body }) => body.code)).toEqual(['012345']);
  expect(mockSignedIn).toHaveBeenCalled();
});

test('backspace works from text changes alone', async () => {
  await askForCode();
  await type('code-input', '123', '12', '1');
  expect(codeInput().props.value).toBe('1');
});

test("with Android's keyboard hidden, a tap frees the input so that it can be focused anew", async () => {
  await askForCode();
  const { blur } = codeInput().parent.instance;
  blur.mockClear();
  fireEvent.press(codeInput());
  expect(blur).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a wrong code is announced with the tries left, and starts no refresh', async () => {
  server.on(VERIFY, refusal(401, 'wrong_code', { attemptsLeft: 1 }));
  await askForCode();
  await type('code-input', '000000');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Wrong code. 1 try left.',
  );
  expect(codeInput().props.value).toBe('');
  expect(server.requestsTo(VERIFY)).toHaveLength(1);
  expect(server.requestsTo('POST /auth/refresh')).toHaveLength(0);
});

test.each([
  [45, 'Resend code in 15 s'],
  [59, 'Resend code in 1 s'],
  [120, 'Resend code'],
  [-3600, 'Resend code'],
])('back after %i s with no tick, the button reads "%s"', async (seconds, label) => {
  await askForCode();
  expect(button('Resend code in 60 s')).toBeDisabled();
  jest.setSystemTime(Date.now() + seconds * 1000);
  act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(button(label)).toBeTruthy();
});

test('a 429 for the wait leads to Code entry, with the time left', async () => {
  await askForCode(refusal(429, 'resend_too_soon', { retryAfter: 23 }));
  expect(button('Resend code in 23 s')).toBeDisabled();
});

test.each([
  [429, 'sms_budget_spent', 7300, 'Too many codes have been requested. Try again in 3 hours.'],
  [429, 'too_many_wrong_codes', 610, /wrong codes for this number. Try again in 11 minutes/],
  [429, 'too_many_requests', 5, 'Too many requests. Try again in 1 minute.'],
  [503, 'sms_unavailable', 0, /cannot send SMS right now/],
  [503, 'database_unavailable', 0, /server has a problem/],
  [400, 'invalid_phone', 0, /number cannot be used/],
])('%i %s is explained on Sign-in', async (status, code, retryAfter, message) => {
  await askForCode(refusal(status, code, { retryAfter }));
  expect(screen.getByText(message)).toBeTruthy();
  expect(screen.getByTestId('phone-number').props.value).toBe('034 12 345 67');
});

test('an expired code says so, and a second resend brings a line of help', async () => {
  server.on(VERIFY, refusal(401, 'code_expired'));
  await askForCode();
  await type('code-input', '000000');
  expect(screen.getByText(/code has expired/)).toBeTruthy();

  for (let resends = 0; resends < 2; resends += 1) {
    expect(screen.queryByText(/Still no SMS/)).toBeNull();
    await wait(60_000);
    await press('Resend code');
    expect(screen.getByText('Code sent again.')).toBeTruthy();
  }
  expect(screen.getByText(/Still no SMS/)).toBeTruthy();
});

test('a code already sent can still be entered once the budget is spent', async () => {
  await askForCode();
  await press('Change number');
  await askForCode(refusal(429, 'sms_budget_spent', { retryAfter: 3600 }));
  expect(codeInput()).toBeTruthy();
});

test('a locked code returns to Sign-in, which waits until a new one can be sent', async () => {
  server.on(VERIFY, refusal(423, 'code_locked'));
  await askForCode();
  await wait(20_000);
  await type('code-input', '000000');

  expect(screen.getByText(/Too many wrong tries/)).toBeTruthy();
  expect(button('Send code in 40 s')).toBeDisabled();
  await wait(40_000);
  expect(button('Send code')).toBeEnabled();
});

test('an unanswered code keeps its digits and its request id, across a restart', async () => {
  server.on(VERIFY, NO_ANSWER);
  await askForCode();
  await type('code-input', '012345');
  await restart();
  expect(codeInput().props.value).toBe('012345');

  server.on(VERIFY, refusal(401, 'wrong_code', { attemptsLeft: 4 }));
  await press('Retry');
  await type('code-input', '012345');
  const [lost, retried, typedAgain] = server.requestsTo(VERIFY).map(({ body }) => body.requestId);
  expect(retried).toBe(lost);
  expect(typedAgain).not.toBe(lost);
});

test('an unanswered code is sent again by itself when the network returns', async () => {
  await askForCode();
  await type('code-input', '012345');
  server.on(VERIFY, reply(200, signInOf('ana')));
  server.on('GET /health', reply(200));
  await wait(5000);
  await act(settle);
  expect(mockSignedIn).toHaveBeenCalled();
});

test('a restart after the code has died opens Sign-in, with the number kept', async () => {
  await askForCode();
  jest.setSystemTime(Date.now() + 601_000);
  await restart();
  expect(screen.getByTestId('phone-number').props.value).toBe('034 12 345 67');
});

test('a crash shows a way to carry on, still signed in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  mockSignedIn.mockImplementation(() => {
    throw new Error('Broken screen');
  });
  server.on(VERIFY, reply(200, signInOf('ana')));
  await askForCode();
  await type('code-input', '012345');

  mockSignedIn.mockReset().mockReturnValue(null);
  await press('Retry');
  expect(mockSignedIn).toHaveBeenCalled();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
