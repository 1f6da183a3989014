import { randomUUID } from 'node:crypto';
import { catalogEndpoints, type CatalogEndpoints } from '@centrespot/domain/catalog/endpoints';
import { buildCompetition, buildStadium, buildTeam } from '@centrespot/domain/catalog/records';
import type { CatalogKind, CatalogRecordByKind } from '@centrespot/domain/catalog/types';
import type { Router } from '../../http/router';
import { createRecord, listRecords, removeRecord, updateRecord } from './catalog-records';

function registerKind<
  Kind extends CatalogKind,
  CreateInput,
  UpdateInput extends Partial<CatalogRecordByKind[Kind]>,
>(
  router: Router,
  kind: Kind,
  endpoints: CatalogEndpoints<Kind, CreateInput, UpdateInput>,
  buildRecord: (id: string, input: CreateInput) => CatalogRecordByKind[Kind],
): void {
  router.addQuery(endpoints.list, async (context) => ({ items: await listRecords(context, kind) }));
  router.addCommand(endpoints.create, (context, { body }) =>
    createRecord(context, kind, buildRecord(randomUUID(), body)),
  );
  router.addCommand(endpoints.update, (context, { params, body }) =>
    updateRecord(context, kind, params.id, body),
  );
  router.addCommand(endpoints.remove, async (context, { params }) => ({
    outcome: await removeRecord(context, kind, params.id),
  }));
}

export function registerCatalogRoutes(router: Router): void {
  registerKind(router, 'stadiums', catalogEndpoints.stadiums, buildStadium);
  registerKind(router, 'teams', catalogEndpoints.teams, buildTeam);
  registerKind(router, 'competitions', catalogEndpoints.competitions, buildCompetition);
}
