import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Text } from 'react-native';
import { KeyboardAvoider } from './KeyboardAvoider';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

/** iOS responds to the first event, and Android to the second. */
async function emitKeyboardEvents(change: 'Show' | 'Hide', screenY: number) {
  await act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, { endCoordinates: { screenY } });
    DeviceEventEmitter.emit(`keyboardDid${change}`, { endCoordinates: { screenY } });
  });
}

beforeEach(async () => {
  render(
    <KeyboardAvoider bottomInset={24}>
      <Text>Form</Text>
    </KeyboardAvoider>,
  );
  fireEvent(screen.root, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } },
  });
  await emitKeyboardEvents('Show', 500);
});

test('the padding is the height of the keyboard less the bottom inset', () => {
  expect(screen.root).toHaveStyle({ paddingBottom: 276 });
});

test('no padding remains after the keyboard hides', async () => {
  await emitKeyboardEvents('Hide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
