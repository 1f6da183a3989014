import { screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/test-app';

beforeEach(() => new TestApp().launch('/statistics'));

test('the acceptance rate is a dash before any answer', async () => {
  expect(await screen.findByText('—')).toBeVisible();
});

test('each of the twelve columns has a text equivalent', async () => {
  const columns = await screen.findAllByRole('img', { name: /: No matches$/ });

  expect(columns).toHaveLength(12);
  expect(columns[0]).toHaveAccessibleName('April 2029: No matches');
});
