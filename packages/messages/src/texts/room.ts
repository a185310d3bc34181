import { defineTexts } from '../define-texts';

/** The words on a floor plan, wherever it is drawn. */
export const roomTexts = defineTexts(
  {
    title: 'Floor plan',
    fixture: { stage: 'Stage', dance_floor: 'Dance floor', bar: 'Bar', entrance: 'Entrance', picture: 'Picture' },
    open: 'Floor plan and seating',
    room: 'The room',
    filling: 'A filled chair is someone who has come. A filled table has all of its guests.',
    whereIs: 'Where table {{table}} is',
  },
  {
    title: 'Planta',
    fixture: { stage: 'Palco', dance_floor: 'Pista de dança', bar: 'Bar', entrance: 'Entrada', picture: 'Imagem' },
    open: 'Planta e mesas',
    room: 'O salão',
    filling: 'Cadeira preenchida é alguém que já chegou. Mesa preenchida está com todos os convidados.',
    whereIs: 'Onde fica a mesa {{table}}',
  },
);
