import { defineTexts } from '../define-texts';

export const erasureTexts = defineTexts(
  {
    erase: 'Erase personal data',
    eraseForGood: 'Erase for good',
    personWarning:
      'This erases the name and details of {{name}} from the list, the history, imports and RSVP messages, and from each device when it next syncs. The party’s notes and invitation label go too. They still count in the totals, and others in their party keep their names. It cannot be undone.',
    eventHint:
      'Erases all guests’ names, phones, notes, custom values and messages, for good. Totals, tables and the statement stay. The event takes no names afterwards, so download what you need first.',
    copies: 'Backups and files already downloaded are not changed.',
    offer: {
      title: 'Guests’ data that you may no longer need',
      help: 'These events ended more than six months ago. Erasing their guests’ personal data keeps the totals.',
      keep: 'Keep for six more months',
    },
    unfinished: 'The erasure has not finished. Run it again to complete it.',
    deleted: 'Deleted',
    done: 'The personal data was erased.',
  },
  {
    erase: 'Apagar dados pessoais',
    eraseForGood: 'Apagar para sempre',
    personWarning:
      'O nome e os dados de {{name}} serão apagados da lista, do histórico, das importações e das mensagens de RSVP, e de cada aparelho na próxima sincronização. As observações e o nome no convite também são apagados. A pessoa continua contando nos totais, e as outras do mesmo convite mantêm o nome. Não dá para desfazer.',
    eventHint:
      'Apaga para sempre nomes, telefones, observações, campos personalizados e mensagens de todos os convidados (LGPD). Os totais, as mesas e o acerto do buffet ficam. Depois disso o evento não aceita mais nomes, então baixe antes o que precisar.',
    copies: 'Backups e arquivos já baixados não são alterados.',
    offer: {
      title: 'Dados de convidados que talvez não sejam mais necessários',
      help: 'Estes eventos terminaram há mais de seis meses. Ao apagar os dados pessoais dos convidados, os totais ficam.',
      keep: 'Guardar por mais seis meses',
    },
    unfinished: 'Ainda há dados por apagar. Repita a operação para concluir.',
    deleted: 'Fora da lista',
    done: 'Os dados pessoais foram apagados.',
  },
);
