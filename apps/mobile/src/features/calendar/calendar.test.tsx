import { buildTestRefereeAssignment } from '@centrespot/domain/test/builders';
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

beforeEach(() =>
  new TestApp({ assignments: [buildTestRefereeAssignment({ status: 'accepted' })] }).launch(
    '/calendar',
  ),
);

test("the next week's view shows that week's match", async () => {
  await pressControl('Week', 'tab');
  expect(screen.queryByRole('button', { name: /Harwick Town/ })).toBeNull();

  await pressControl('Next week');

  expect(screen.getByRole('button', { name: /Harwick Town/ })).toBeVisible();
});

test('Today returns to the current month', async () => {
  await pressControl('Previous month');
  expect(screen.getByText('February 2030')).toBeVisible();

  await pressControl('Today');

  expect(screen.getByText('March 2030')).toBeVisible();
});

test('a swipe to the left moves to the next month', async () => {
  await screen.findByText('March 2030');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('calendar-swipe'), [{ translationX: -120 }]),
  );

  expect(screen.getByText('April 2030')).toBeVisible();
});
