import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { expect } from 'vitest';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';

test('an open stream receives a new offer', async ({ department }) => {
  const referee = await department.createReferee();
  const stream = await openEventClient(referee.api);

  const offer = await department.sendOffer(await department.createMatch(), referee);

  await expect.poll(stream.listMessages).toMatchObject([{ kind: 'offer', assignmentId: offer.id }]);
});

test('signing out closes the streams of the token', async ({ department }) => {
  const referee = await department.createReferee();
  const stream = await openEventClient(referee.api);

  await referee.api.call(authEndpoints.signOut);

  await expect.poll(() => stream.isOpen).toBe(false);
});
