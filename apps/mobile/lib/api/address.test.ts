function addressOf(apiUrl, isDevelopment) {
  let url;
  jest.isolateModules(() => {
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { apiUrl } } }));
    global.__DEV__ = isDevelopment;
    url = jest.requireActual('./address').SERVER_ADDRESS;
    global.__DEV__ = true;
  });
  return url;
}

test.each([
  ['https://jobs.example/', false, 'https://jobs.example/api/v1'],
  ['http://jobs.example', false, null],
  [undefined, false, null],
  ['http://192.168.1.5:3001', true, 'http://192.168.1.5:3001/api/v1'],
])('the address %s, development %s, gives %s', (apiUrl, isDevelopment, expected) => {
  expect(addressOf(apiUrl, isDevelopment)).toBe(expected);
});
