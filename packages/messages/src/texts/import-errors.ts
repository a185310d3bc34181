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
    unsure: 'This file can be read in more than one way. Check the list before you trust its head count.',
    answeredWith: '{{question}} The answer used: {{answer}}.',
    notFollowed: {
      stays_deleted: '"{{name}}" was deleted from the list, and was not added again.',
      stays_erased: 'This row is of someone whose data was erased. Its personal details were not imported.',
      value_kept: '"{{name}}" keeps what was set on the list, not what the file says, for: {{fields}}.',
      companions_kept:
        '"{{name}}" has more companions on the list than in the file ({{more, number}} more). They stay.',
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
    unsure: 'Este arquivo pode ser lido de mais de um jeito. Confira a lista antes de confiar no total.',
    answeredWith: '{{question}} Resposta usada: {{answer}}.',
    notFollowed: {
      stays_deleted: '"{{name}}" está entre os excluídos da lista e não entrou de novo.',
      stays_erased: 'Esta linha é de alguém que teve os dados apagados. Os dados pessoais dela não foram importados.',
      value_kept: '"{{name}}" fica com o que foi definido na lista, e não com o que o arquivo diz, em: {{fields}}.',
      companions_kept:
        '"{{name}}" tem mais acompanhantes na lista do que no arquivo ({{more, number}} a mais). Eles ficam.',
    },
    takenAsSame: '"{{inFile}}" foi entendido como "{{onList}}", que já está na lista.',
    takenAsNew: '"{{inFile}}" entrou como outra pessoa, embora "{{onList}}" já esteja na lista.',
  },
);
