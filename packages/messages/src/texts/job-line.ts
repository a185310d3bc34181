import { defineTexts } from '../define-texts';

/** For a large import, export or document that must wait for others. */
export const jobLineTexts = defineTexts(
  {
    busy: 'The server is busy with several other large files. Try again in a few minutes.',
    waiting_one: 'The server is finishing another large file. Yours is next.',
    waiting_other: 'The server has {{count, number}} large files to finish before yours.',
  },
  {
    busy: 'O servidor está ocupado com vários outros arquivos grandes. Tente de novo em alguns minutos.',
    waiting_one: 'O servidor está terminando outro arquivo grande. O seu é o próximo.',
    waiting_other: 'O servidor tem {{count, number}} arquivos grandes para terminar antes do seu.',
  },
);
