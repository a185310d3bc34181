import { defineTexts } from '../define-texts';

export const rsvpErrors = defineTexts(
  {
    rsvp_closed: 'The RSVP has closed, or the event has begun. To go on, move the closing date.',
    answers_closed: 'The time for answers has ended. Please speak to whoever invited you.',
    invitation_changed: 'Your invitation has changed. Reload the page and answer again.',
    head_cap: 'The place that you had declined has since been taken. Please speak to whoever invited you.',
    not_rehearsed: 'This guest is not in the rehearsal. Rehearse the send first.',
    contact_taken: 'Someone else is writing to this guest now. Go on to the next.',
    already_settled: 'Someone has settled this reply already.',
    wrong_secret: 'The secret or signature is wrong.',
    email_off: 'E-mail is not set up on this server. The administrator can set it up on the Server page.',
    no_template: 'WhatsApp Business has no template for this message. Send it by e-mail or from your own WhatsApp.',
    test_failed: 'The test did not go. {{detail}}',
    too_many_tests: 'That is all the tests for this hour. Try again later.',
    stopped_by_guest:
      'Its owner asked not to be written to at this phone or address, and only they can take that back.',
    audio_gone: 'WhatsApp did not hand over this voice note. It keeps them only for some days.',
    whatsapp_off: 'The WhatsApp Cloud API is not set up on this server.',
  },
  {
    rsvp_closed: 'O RSVP foi encerrado ou o evento já começou. Para continuar, mude a data limite.',
    answers_closed: 'O prazo para responder terminou. Fale com quem enviou o convite.',
    invitation_changed: 'O seu convite mudou. Recarregue a página e responda de novo.',
    head_cap: 'O lugar que você tinha recusado já foi ocupado. Fale com quem enviou o convite.',
    not_rehearsed: 'Este convidado não está no ensaio. Ensaie o envio primeiro.',
    contact_taken: 'Outra pessoa está falando com este convidado. Passe para o próximo.',
    already_settled: 'Alguém já resolveu esta resposta.',
    wrong_secret: 'O segredo ou a assinatura não confere.',
    email_off: 'O e-mail não está configurado neste servidor. A administração pode configurá-lo na página Servidor.',
    no_template: 'O WhatsApp Business não tem modelo para esta mensagem. Envie por e-mail ou pelo seu WhatsApp.',
    test_failed: 'O teste não foi enviado. {{detail}}',
    too_many_tests: 'Os testes desta hora acabaram. Tente mais tarde.',
    stopped_by_guest:
      'A pessoa pediu para não receber mensagens neste telefone ou endereço, e só ela pode voltar atrás.',
    audio_gone: 'O WhatsApp não entregou este áudio. Ele só os guarda por alguns dias.',
    whatsapp_off: 'A API do WhatsApp não está configurada neste servidor.',
  },
);
