import { defineTexts } from '../define-texts';

export const entranceTexts = defineTexts(
  {
    entrance: 'Entrance',
    entrances: 'Entrances',
    hint: 'If guests come in by more than one, name them. Staff then pick theirs, and Live and the report total by entrance. A name that you write over keeps its check-ins.',
    oneALine: 'Entrances, one a line',
    save: 'Save entrances',
    tooMuch: 'Give at most {{most}} names, of up to {{length}} characters each.',
    which: 'Which entrance are you at?',
    pick: 'Pick',
    totals: 'By entrance',
  },
  {
    entrance: 'Entrada',
    entrances: 'Entradas',
    hint: 'Se os convidados chegam por mais de uma, dê nome a elas. A equipe escolhe a sua, e o Ao vivo e o relatório somam por entrada. Ao corrigir um nome, os check-ins o acompanham.',
    oneALine: 'Entradas, uma por linha',
    save: 'Salvar entradas',
    tooMuch: 'Informe no máximo {{most}} nomes, de até {{length}} caracteres cada.',
    which: 'Em qual entrada você está?',
    pick: 'Escolher',
    totals: 'Por entrada',
  },
);
