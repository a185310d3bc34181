import { zoneIfKnown, type Language } from '@guestlist/domain';
import { defineTexts } from '../define-texts';

/** What guests are sent. Each `template` must stay word for word what docs/operator/whatsapp.md has operators submit to Meta. */
export const invitationTexts = defineTexts(
  {
    template: {
      invitation:
        'Hello, {{1}}! We are confirming the guest list for {{2}}, on {{3}}. Will you be joining us?\n\n{{4}}\n\nTap a button below to answer. To get no more messages, reply STOP.',
      reminder:
        'Hello, {{1}}! We are still waiting for your answer for {{2}}, on {{3}}. Will you be joining us?\n\n{{4}}\n\nTap a button below to answer. To get no more messages, reply STOP.',
      day_before:
        'Hello, {{1}}! Your place is confirmed for {{2}}, on {{3}}. We look forward to seeing you.\n\n{{4}}\n\nTo get no more messages, reply STOP.',
    },
    invitation: {
      subject: 'You are invited: {event}',
      text: 'Hello, {name}! This is {sender}. It is our pleasure to invite you to {event}.\n\nWhen: {date}\nWhere: {place}\n\nYou are also invited to: {occasions}\n\nPlease let us know by {deadline} whether you can come.\nAnswer here: {link}',
      line: 'A message from {sender}.',
    },
    reminder: {
      subject: 'Can we count on you? {event}',
      text: 'Hello, {name}! This is {sender}. We are still waiting for your answer for {event}.\n\nWhen: {date}\nWhere: {place}\n\nCould you let us know by {deadline}?\nAnswer here: {link}',
      line: 'A reminder from {sender}: please answer by {deadline}.',
    },
    day_before: {
      subject: 'See you soon: {event}',
      text: 'Hello, {name}! This is {sender}. {event} is nearly here, and we look forward to seeing you.\n\nWhen: {date}\nWhere: {place}\nYour table: {table}\n\nYou are also invited to: {occasions}\n\nAll the details: {link}',
      line: 'A message from {sender}.\nYour table: {table}.',
    },
    page: 'Answer for each person here: {{url}}',
    noPage: 'Your answer counts for everyone on your invitation.',
    details: 'All the details: {{url}}',
    noDetails: 'See you there!',
    unknown: 'to be announced',
    mail: {
      answer: 'Answer the invitation',
      details: 'See the details',
      sentBy: 'Sent by {{sender}}.',
      unsubscribe: 'Stop these e-mails',
    },
    unsubscribe: {
      question: 'Stop getting e-mails about events from us?',
      done: 'You will get no more e-mails from us.',
      note: 'Your answer to the invitation stays as it is.',
      undo: 'Get them again',
    },
  },
  {
    template: {
      invitation:
        'Olá, {{1}}! Estamos confirmando a lista de convidados de {{2}}, em {{3}}. Podemos contar com a sua presença?\n\n{{4}}\n\nToque em um botão abaixo para responder. Para não receber mais mensagens, responda SAIR.',
      reminder:
        'Olá, {{1}}! Ainda aguardamos a sua resposta para {{2}}, em {{3}}. Podemos contar com a sua presença?\n\n{{4}}\n\nToque em um botão abaixo para responder. Para não receber mais mensagens, responda SAIR.',
      day_before:
        'Olá, {{1}}! A sua presença está confirmada para {{2}}, em {{3}}. Esperamos por você.\n\n{{4}}\n\nPara não receber mais mensagens, responda SAIR.',
    },
    invitation: {
      subject: 'Convite: {evento}',
      text: 'Olá, {nome}! É com alegria que enviamos o seu convite: {evento}.\n\nQuando: {data}\nOnde: {local}\n\nO convite vale também para: {ocasiões}\n\nPodemos contar com a sua presença? Confirme até {prazo}.\nResponda aqui: {link}\n\nUm abraço,\n{remetente}',
      line: 'Mensagem de {remetente}.',
    },
    reminder: {
      subject: 'Podemos contar com você? {evento}',
      text: 'Olá, {nome}! Ainda aguardamos a sua resposta ao convite: {evento}.\n\nQuando: {data}\nOnde: {local}\n\nVocê consegue nos responder até {prazo}?\nResponda aqui: {link}\n\nUm abraço,\n{remetente}',
      line: 'Lembrete de {remetente}: responda até {prazo}, por favor.',
    },
    day_before: {
      subject: 'Está chegando: {evento}',
      text: 'Olá, {nome}! Está chegando o dia: {evento}. Esperamos por você!\n\nQuando: {data}\nOnde: {local}\nSua mesa: {mesa}\n\nO convite vale também para: {ocasiões}\n\nTodos os detalhes: {link}\n\nUm abraço,\n{remetente}',
      line: 'Mensagem de {remetente}.\nSua mesa: {mesa}.',
    },
    page: 'Responda por cada pessoa aqui: {{url}}',
    noPage: 'A sua resposta vale para todos do seu convite.',
    details: 'Todos os detalhes: {{url}}',
    noDetails: 'Até lá!',
    unknown: 'a definir',
    mail: {
      answer: 'Responder ao convite',
      details: 'Ver os detalhes',
      sentBy: 'Enviado por {{sender}}.',
      unsubscribe: 'Não receber mais e-mails',
    },
    unsubscribe: {
      question: 'Parar de receber os nossos e-mails sobre eventos?',
      done: 'Você não receberá mais os nossos e-mails.',
      note: 'A sua resposta ao convite continua como está.',
      undo: 'Voltar a receber',
    },
  },
);

/** A date and time on the event's wall clock, in words. */
export function longTime(at: number, timeZone: string, language: Language): string {
  return new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: zoneIfKnown(timeZone),
  }).format(at);
}
