import { defineTexts } from '../define-texts';

/** What is wrong with one field of a request. */
export const inputErrors = defineTexts(
  {
    missing: 'Fill in "{{field}}".',
    wrong: 'The value of "{{field}}" is not valid.',
    min_length: '"{{field}}" is too short. The minimum is {{limit}}.',
    max_length: '"{{field}}" is too long. The limit is {{limit}}.',
  },
  {
    missing: 'Preencha "{{field}}".',
    wrong: 'O valor de "{{field}}" não é válido.',
    min_length: 'O campo "{{field}}" está curto demais. O mínimo é {{limit}}.',
    max_length: 'O campo "{{field}}" está longo demais. O limite é {{limit}}.',
  },
);
