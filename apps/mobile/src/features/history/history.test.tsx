import { buildTestRefereeAssignment } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/interactions';
import { TestApp } from '../../../test/test-app';

beforeEach(async () => {
  const assignments = [
    buildTestRefereeAssignment({ role: 'main', status: 'declined' }),
    buildTestRefereeAssignment({ role: 'assistant2', status: 'expired' }),
  ];
  await new TestApp({ assignments }).launch('/history');
  await pressControl('Role: All roles');
});

test('the role filter narrows the list', async () => {
  await pressControl('Assistant', 'radio');

  expect(screen.getByRole('button', { name: /Harwick Town/ })).toHaveAccessibleName(
    /Assistant 2, Expired$/,
  );
});

test('a filter without results can be cleared', async () => {
  await pressControl('Fourth official', 'radio');

  await pressControl('Clear filters');

  expect(await screen.findAllByRole('button', { name: /Harwick Town/ })).toHaveLength(2);
});
