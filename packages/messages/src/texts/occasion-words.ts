import { defineTexts } from '../define-texts';

/** The few words of occasions and invitations that the door needs too. */
export const occasionWords = defineTexts(
  {
    occasion: 'Occasion',
    which: 'Which occasion is this?',
    nowAt: 'Check-ins now count for {{name}}',
    notExpected: 'Not expected here',
    notInvited: 'Not invited',
    onlyInvitedTo: 'Invited only to {{occasions}}',
    onWaitingList: 'Waiting list',
    admitAsWalkIn: 'Admit as a walk-in',
    answers: { invited: 'Invited', confirmed: 'Confirmed', declined: 'Declined', awaited: 'Awaited' },
  },
  {
    occasion: 'Ocasião',
    which: 'Qual é a ocasião?',
    nowAt: 'Os check-ins agora valem para {{name}}',
    notExpected: 'Entrada não prevista',
    notInvited: 'Sem convite',
    onlyInvitedTo: 'Convite só para {{occasions}}',
    onWaitingList: 'Lista de espera',
    admitAsWalkIn: 'Liberar como extra',
    answers: { invited: 'Convidados', confirmed: 'Confirmados', declined: 'Recusaram', awaited: 'Sem resposta' },
  },
);
