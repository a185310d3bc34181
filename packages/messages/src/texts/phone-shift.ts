import { defineTexts } from '../define-texts';

/** Whether the phone has its list and has sent its work, and why a list is gone. */
export const phoneShift = defineTexts(
  {
    eventDeleted: 'This event was deleted',
    eventDeletedDetail: 'Its list is off this phone.',
    sendFailed_one: '1 change not sent yet. Trying again',
    sendFailed_other: '{{count, number}} changes not sent yet. Trying again',
    startShift: 'Start another shift',
  },
  {
    eventDeleted: 'Este evento foi excluído',
    eventDeletedDetail: 'A lista saiu deste aparelho.',
    sendFailed_one: '1 alteração ainda não enviada. Tentando de novo',
    sendFailed_other: '{{count, number}} alterações ainda não enviadas. Tentando de novo',
    startShift: 'Começar outro turno',
  },
);
