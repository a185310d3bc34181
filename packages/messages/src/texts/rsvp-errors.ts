import { defineTexts } from '../define-texts';

export const rsvpErrors = defineTexts(
  {
    rsvp_closed: 'The RSVP has closed, or the event has begun. To go on, move the closing date.',
    answers_closed: 'The time for answers has ended. Please speak to whoever invited you.',
    invitation_changed: 'Your invitation has changed. Reload the page and answer again.',
    not_rehearsed: 'This guest is not in the rehearsal. Rehearse the send first.',
    contact_taken: 'Someone else is writing to this guest now. Go on to the next.',
    already_settled: 'Someone has settled this reply already.',
    wrong_secret: 'The secret or signature is wrong.',
    whatsapp_off: 'The WhatsApp Cloud API is not set up on this server.',
  },
  {
    rsvp_closed: 'O RSVP foi encerrado ou o evento já começou. Para continuar, mude a data limite.',
    answers_closed: 'O prazo para responder terminou. Fale com quem enviou o convite.',
    invitation_changed: 'O seu convite mudou. Recarregue a página e responda de novo.',
    not_rehearsed: 'Este convidado não está no ensaio. Ensaie o envio primeiro.',
    contact_taken: 'Outra pessoa está falando com este convidado. Passe para o próximo.',
    already_settled: 'Alguém já resolveu esta resposta.',
    wrong_secret: 'O segredo ou a assinatura não confere.',
    whatsapp_off: 'A API do WhatsApp não está configurada neste servidor.',
  },
);
