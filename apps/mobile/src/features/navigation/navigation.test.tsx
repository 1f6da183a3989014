import { buildTestRefereeAssignment } from '@centrespot/domain/test/builders';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/interactions';
import { MatchApp } from '../../../test/match-app';
import { TestApp } from '../../../test/test-app';

function findSelectedTab() {
  return screen.findByRole('button', { selected: true });
}

test("a referee's app starts on the Inbox", async () => {
  await new TestApp().launch('/');

  expect(await findSelectedTab()).toHaveAccessibleName('Inbox');
});

test("an assigner's app starts on Matches", async () => {
  await new MatchApp().launch('/');

  expect(await findSelectedTab()).toHaveAccessibleName('Matches');
});

test('a summary notification returns from another tab to the Inbox', async () => {
  const app = new TestApp();
  await app.launch('/');
  await pressControl('History');

  await app.emitPushEvent({ type: 'opened', path: '/' });

  expect(await findSelectedTab()).toHaveAccessibleName('Inbox');
});

test('a notification that starts the app opens its assignment', async () => {
  const offer = buildTestRefereeAssignment();
  const app = new TestApp({ assignments: [offer] });
  const { pushGateway } = app.device.createServices(app.server);

  await app.launch('/', {
    pushGateway: {
      ...pushGateway,
      onReceive(handler) {
        handler({ type: 'opened', path: `/assignments/${offer.id}` });
        return pushGateway.onReceive(handler);
      },
    },
  });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeVisible();
});
