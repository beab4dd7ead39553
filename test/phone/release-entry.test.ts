import './harness/mock-libraries';

import { system } from './harness/system';

// Only Metro can load these two.
jest.mock('../../global.css', () => ({}));
jest.mock('expo-router/_ctx', () => ({}));

function loadReleaseEntry(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  require('../../index');
}

it('refuses a server address that is not HTTPS', () => {
  expect(() => loadReleaseEntry('http://api.example.org')).toThrow('must use https');
});

it('defines and registers the push task while it loads, with nothing rendered', () => {
  loadReleaseEntry('https://api.example.org');

  expect([...system.definedTasks.keys()]).toEqual(['receive-push']);
  expect([...system.registeredTaskNames]).toEqual(['receive-push']);
});
