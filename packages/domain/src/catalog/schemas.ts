import { boolean, type InferType } from 'yup';
import { CREW_ROLES } from '../assignments/types';
import {
  allowBlank,
  createEnumField,
  createIntegerField,
  createLineField,
  createNumberField,
  createObjectSchema,
  createPatchSchema,
  createSetField,
  idField,
} from '../common/fields';
import { CATEGORIES } from '../users/types';

export const latitudeField = createNumberField(-90, 90);
export const longitudeField = createNumberField(-180, 180);
const nameField = createLineField(120).required();
const minimumCategoryField = allowBlank(createEnumField(CATEGORIES));

const stadiumFields = {
  name: nameField,
  city: createLineField(120).required(),
  address: createLineField(200).required(),
  lat: latitudeField.required(),
  lng: longitudeField.required(),
};
export const createStadiumSchema = createObjectSchema(stadiumFields);
export const updateStadiumSchema = createPatchSchema({ ...stadiumFields, archived: boolean() });
export type CreateStadiumInput = InferType<typeof createStadiumSchema>;

const teamFields = {
  name: nameField,
  shortName: createLineField(40).required(),
  homeStadiumId: allowBlank(idField),
};
export const createTeamSchema = createObjectSchema(teamFields);
export const updateTeamSchema = createPatchSchema({ ...teamFields, archived: boolean() });
export type CreateTeamInput = InferType<typeof createTeamSchema>;

const competitionFields = {
  name: nameField,
  season: createIntegerField(1900, 2200).required(),
  roles: createSetField(createEnumField(CREW_ROLES).required(), CREW_ROLES.length).min(
    1,
    'chooseOne',
  ),
  minimumCategories: createObjectSchema({
    main: minimumCategoryField,
    assistant1: minimumCategoryField,
    assistant2: minimumCategoryField,
    fourth: minimumCategoryField,
  })
    .default(undefined)
    .optional(),
};
export const createCompetitionSchema = createObjectSchema(competitionFields);
export const updateCompetitionSchema = createPatchSchema({
  ...competitionFields,
  archived: boolean(),
});
export type CreateCompetitionInput = InferType<typeof createCompetitionSchema>;
