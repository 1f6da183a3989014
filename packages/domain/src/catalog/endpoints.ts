import type { Schema } from 'yup';
import { declareType, type Endpoint } from '../common/endpoint';
import {
  createCompetitionSchema,
  createStadiumSchema,
  createTeamSchema,
  updateCompetitionSchema,
  updateStadiumSchema,
  updateTeamSchema,
} from './schemas';
import type { CatalogKind, CatalogRecordByKind } from './types';

export interface CatalogEndpoints<Kind extends CatalogKind, CreateInput, UpdateInput> {
  list: Endpoint<`/${CatalogKind}`, undefined, undefined, { items: CatalogRecordByKind[Kind][] }>;
  create: Endpoint<`/${CatalogKind}`, undefined, CreateInput, CatalogRecordByKind[Kind]>;
  update: Endpoint<`/${CatalogKind}/:id`, undefined, UpdateInput, CatalogRecordByKind[Kind]>;
  remove: Endpoint<
    `/${CatalogKind}/:id`,
    undefined,
    undefined,
    { outcome: 'deleted' | 'archived' }
  >;
}

function defineCatalogEndpoints<Kind extends CatalogKind, CreateInput, UpdateInput>(
  kind: Kind,
  createSchema: Schema<CreateInput>,
  updateSchema: Schema<UpdateInput>,
): CatalogEndpoints<Kind, CreateInput, UpdateInput> {
  return {
    list: {
      method: 'GET',
      path: `/${kind}`,
      access: 'staff',
      summary: `List all ${kind} by name, archived ones included`,
      response: declareType(),
    },
    create: {
      method: 'POST',
      path: `/${kind}`,
      access: 'staff',
      summary: `Add a record to the ${kind}`,
      body: createSchema,
      response: declareType(),
      supportsIdempotencyKey: true,
    },
    update: {
      method: 'PATCH',
      path: `/${kind}/:id`,
      access: 'staff',
      summary: `Edit, archive or restore one of the ${kind}`,
      body: updateSchema,
      response: declareType(),
    },
    remove: {
      method: 'DELETE',
      path: `/${kind}/:id`,
      access: 'staff',
      summary: `Delete one of the ${kind}, or archive it if it is in use`,
      response: declareType(),
    },
  };
}

export const catalogEndpoints = {
  stadiums: defineCatalogEndpoints('stadiums', createStadiumSchema, updateStadiumSchema),
  teams: defineCatalogEndpoints('teams', createTeamSchema, updateTeamSchema),
  competitions: defineCatalogEndpoints(
    'competitions',
    createCompetitionSchema,
    updateCompetitionSchema,
  ),
};
