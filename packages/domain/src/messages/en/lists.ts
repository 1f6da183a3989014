export const lists = {
  and: '{{items}} and {{lastItem}}',
  /** Spanish writes "Ana e Inés", not "Ana y Inés". Most languages repeat `and` here. */
  andBeforeVowelI: '{{items}} and {{lastItem}}',
};
