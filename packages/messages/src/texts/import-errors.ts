import { defineTexts } from '../define-texts';

/** What the server says about an import, beyond what is wrong with the file itself. */
export const importErrors = defineTexts(
  {
    failure: {
      no_guests: 'No guests were found in this file. Check that it has a column of names.',
      too_slow: 'This took more than {{limit, number}} seconds. Split the list, or use a .csv file.',
      too_heavy: 'This needs more than {{limit, number}} MB of memory. Split the list, or use a .csv file.',
      upload_gone: 'The server no longer has this file. Choose it again.',
      interrupted: 'The import was interrupted, and nothing was changed. Try again.',
      paste_too_long: 'This text has more than {{limit, number}} characters. Paste it in parts.',
    },
    takenAsSame: '"{{inFile}}" was taken to be "{{onList}}", who is already on the list.',
    takenAsNew: '"{{inFile}}" was added as a new person, though "{{onList}}" is already on the list.',
  },
  {
    failure: {
      no_guests: 'Nenhum convidado foi encontrado neste arquivo. Confira se há uma coluna de nomes.',
      too_slow: 'Isto levou mais de {{limit, number}} segundos. Divida a lista ou use um arquivo .csv.',
      too_heavy: 'Isto exige mais de {{limit, number}} MB de memória. Divida a lista ou use um arquivo .csv.',
      upload_gone: 'O servidor não tem mais este arquivo. Escolha-o de novo.',
      interrupted: 'A importação foi interrompida, e nada foi alterado. Tente de novo.',
      paste_too_long: 'Este texto tem mais de {{limit, number}} caracteres. Cole em partes.',
    },
    takenAsSame: '"{{inFile}}" foi entendido como "{{onList}}", que já está na lista.',
    takenAsNew: '"{{inFile}}" entrou como outra pessoa, embora "{{onList}}" já esteja na lista.',
  },
);
