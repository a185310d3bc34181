import { defineTexts } from '../define-texts';

export const substituteTexts = defineTexts(
  {
    cameInPlaceOf: 'Came in place of…',
    detail: 'They take the seat, the table and the charge, and are not a walk-in.',
    everywhere: 'The seat becomes theirs at every occasion. If they come to this one alone, register a walk-in.',
    pickHolder: 'Pick whose place they are taking.',
    giveBack: 'Give the seat back to {{name}}',
    giveBackDetail: '{{name}} leaves the list, and their check-in is undone.',
    reinstated: '{{name}} has the seat again.',
    gave: 'Gave the seat of {{holder}} to {{name}}',
    gaveBack: 'Gave the seat back to {{name}}',
  },
  {
    cameInPlaceOf: 'Veio no lugar de…',
    detail: 'A pessoa fica com o lugar, a mesa e a cobrança, e não conta como extra.',
    everywhere: 'A troca vale para todas as ocasiões. Se a pessoa veio só a esta, cadastre-a como extra.',
    pickHolder: 'Escolha no lugar de quem a pessoa veio.',
    giveBack: 'Devolver o lugar a {{name}}',
    giveBackDetail: '{{name}} sai da lista e seu check-in é desfeito.',
    reinstated: 'O lugar voltou a ser de {{name}}.',
    gave: 'Passou o lugar de {{holder}} para {{name}}',
    gaveBack: 'Devolveu o lugar a {{name}}',
  },
);
