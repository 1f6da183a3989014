import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput, type HostInstance } from 'react-native';
import { ContentScrollView } from './ContentScrollView';

const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

/** Shrinks the view to 300 points while a field at `top` has the focus. */
function openKeyboard({ top, height }: { top: number; height: number }) {
  const field: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as HostInstance);
  fireEvent(screen.getByText('Form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
}

beforeEach(() => {
  scrollTo.mockClear();
  render(
    <ContentScrollView contentClassName="" fieldMargin={40}>
      <Text>Form</Text>
    </ContentScrollView>,
  );
});

test('a field that the keyboard would cover scrolls into view, with its margin', () => {
  openKeyboard({ top: 500, height: 48 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 288 });
});

test('a field that is taller than the space left shows its first line', () => {
  openKeyboard({ top: 500, height: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 500 });
});

test('a field above the keyboard does not move', () => {
  openKeyboard({ top: 212, height: 48 });

  expect(scrollTo).not.toHaveBeenCalled();
});
