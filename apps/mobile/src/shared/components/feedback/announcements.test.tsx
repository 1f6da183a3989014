import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl } from '../../../../test/interactions';
import { TestApp } from '../../../../test/test-app';
import { showToast } from './toast';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

test('each toast is announced once, even if it repeats the last one', async () => {
  await new TestApp().launch();

  act(() => showToast({ title: 'Saved' }));
  act(() => showToast({ title: 'Saved' }));

  expect(announce.mock.calls).toEqual([['Saved'], ['Saved']]);
});

test('going offline is announced once, however many tabs are mounted', async () => {
  const app = new TestApp();
  await app.launch();
  await pressControl('History');

  app.server.isReachable = false;
  await app.advanceTime(6 * 60_000);

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Offline/)]]);
});
