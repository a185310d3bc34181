import { clockTime, type Language, type Refusal, type Remark, type Setup } from '@guestlist/domain';
import { defineTexts } from '../define-texts';
import { translator } from '../translator';
import { vocabulary } from './vocabulary';

export const refusals = defineTexts(
  {
    refusal: {
      invalid: 'This change is not valid. Check "{{field}}".',
      forbidden: 'Your role does not allow this change.',
      unknown_person: 'This person is not on the list.',
      unknown_field: 'This field no longer exists.',
      unknown_entry: 'There is no such check-in.',
      id_taken: 'This was already added.',
      name_required: 'A guest needs a name.',
      not_a_number: '"{{field}}" must be a number.',
      not_a_choice: '"{{field}}" must be one of its options.',
      field_exists: 'There is already a field called "{{field}}".',
      too_many_people: 'An event holds at most {{limit, number}} people.',
      too_many_companions: 'A guest can have at most {{limit, number}} companions.',
      has_attended: 'This person has checked in, so they were not deleted.',
      already_came: 'This person has already come, so nobody can take their place.',
      guest_deleted: 'This guest was deleted. Restore them first.',
      erased: 'Personal data was erased here, and cannot be entered again.',
      client_closed: 'The list is closed to changes. Talk to your producer.',
      head_cap: 'The list is limited to {{limit, number}} people. Talk to your producer.',
      ends_before_start: 'The event must end after it starts.',
      too_large: 'This change is too large to send. Make it in smaller steps.',
      too_many_adjustments: 'A statement takes at most {{limit, number}} deposits and adjustments.',
      statement_closed: 'The statement was already closed.',
      same_person: 'These are already one person.',
      seat_already_named: 'This seat was already given another name.',
      nothing_to_undo: 'There is nothing to undo for this person.',
      unknown_occasion: 'This event has no such occasion.',
      information_only: 'This occasion is for information only. It has no answers, tables or check-in.',
      occasion_attended: 'People have checked in at this occasion, so it must keep its list.',
      too_many_occasions: 'An event has at most {{limit, number}} occasions.',
      unknown_host: 'This event has no such host.',
      too_many_hosts: 'An event has at most {{limit, number}} hosts.',
      plan_full: 'A floor plan holds at most {{limit, number}} tables and other pieces.',
      same_party: 'These two are in the same party, which is seated as one.',
      too_many_pairs: 'An event has at most {{limit, number}} pairs.',
      too_many_entries: 'This person already has {{limit, number}} check-ins and check-outs, the most that are kept.',
      already_settled: 'This question was already settled.',
    },
    remark: {
      already_checked_in: 'Already checked in at {{time}} by {{by}}',
      overwrote: '{{field}}: your change replaced the one made at {{time}} by {{by}}',
      superseded: '{{field}}: the later change made at {{time}} by {{by}} was kept',
    },
    onPaper: 'Already checked in on the paper list, entered by {{by}}',
    notSaved: "Not saved: this device's storage is full or blocked. Free some space, or leave private browsing.",
    serverOutdated:
      'The server runs an older version than this app. Your changes are kept on this device, and will be sent once it is updated.',
    notTheirGuest: 'This person is not on your list. Talk to your producer.',
    someoneElse: 'someone else',
  },
  {
    refusal: {
      invalid: 'Esta alteração não é válida. Confira "{{field}}".',
      forbidden: 'Sua função não permite esta alteração.',
      unknown_person: 'Esta pessoa não está na lista.',
      unknown_field: 'Este campo não existe mais.',
      unknown_entry: 'Este check-in não existe.',
      id_taken: 'Isto já foi adicionado.',
      name_required: 'O convidado precisa de um nome.',
      not_a_number: '"{{field}}" precisa ser um número.',
      not_a_choice: '"{{field}}" precisa ser uma das opções.',
      field_exists: 'Já existe um campo chamado "{{field}}".',
      too_many_people: 'Um evento comporta no máximo {{limit, number}} pessoas.',
      too_many_companions: 'Um convidado pode ter no máximo {{limit, number}} acompanhantes.',
      has_attended: 'Esta pessoa já fez check-in e por isso não foi excluída.',
      already_came: 'Esta pessoa já veio, então ninguém pode ficar no lugar dela.',
      guest_deleted: 'Este convidado foi excluído. Restaure-o primeiro.',
      erased: 'Os dados pessoais foram apagados e não podem ser preenchidos de novo.',
      client_closed: 'A lista está fechada para alterações. Fale com a produção.',
      head_cap: 'A lista está limitada a {{limit, number}} pessoas. Fale com a produção.',
      ends_before_start: 'O evento precisa terminar depois de começar.',
      too_large: 'Esta alteração é grande demais para enviar. Faça-a em partes.',
      too_many_adjustments: 'O acerto aceita no máximo {{limit, number}} pagamentos e ajustes.',
      statement_closed: 'O acerto já foi fechado.',
      same_person: 'Já são a mesma pessoa.',
      seat_already_named: 'Este lugar já recebeu outro nome.',
      nothing_to_undo: 'Não há nada a desfazer para esta pessoa.',
      unknown_occasion: 'Este evento não tem essa ocasião.',
      information_only: 'Esta ocasião é apenas informativa. Não tem respostas, mesas nem check-in.',
      occasion_attended: 'Já houve check-in nesta ocasião, por isso ela precisa manter sua lista.',
      too_many_occasions: 'Um evento tem no máximo {{limit, number}} ocasiões.',
      unknown_host: 'Este evento não tem esse anfitrião.',
      too_many_hosts: 'Um evento tem no máximo {{limit, number}} anfitriões.',
      plan_full: 'Uma planta comporta no máximo {{limit, number}} mesas e outros itens.',
      same_party: 'Essas duas pessoas estão no mesmo convite, que já senta junto.',
      too_many_pairs: 'Um evento tem no máximo {{limit, number}} pares.',
      too_many_entries: 'Esta pessoa já tem {{limit, number}} entradas e saídas, o máximo que fica registrado.',
      already_settled: 'Esta dúvida já foi resolvida.',
    },
    remark: {
      already_checked_in: 'Check-in já feito às {{time}} por {{by}}',
      overwrote: '{{field}}: sua alteração substituiu a feita às {{time}} por {{by}}',
      superseded: '{{field}}: ficou a alteração mais recente, feita às {{time}} por {{by}}',
    },
    onPaper: 'Check-in já feito na lista de papel, lançado por {{by}}',
    notSaved: 'Não foi salvo: a memória do aparelho está cheia ou bloqueada. Libere espaço ou saia da aba anônima.',
    serverOutdated:
      'O servidor usa uma versão mais antiga que a deste app. Suas alterações ficam guardadas neste aparelho e serão enviadas quando ele for atualizado.',
    notTheirGuest: 'Esta pessoa não está na sua lista. Fale com a produção.',
    someoneElse: 'outra pessoa',
  },
);

export function refusalText({ code, field, limit }: Refusal, language: Language): string {
  const key = code === 'forbidden' && field === 'hostId' ? 'notTheirGuest' : (`refusal.${code}` as const);
  return translator(refusals, language)(key, { field, limit });
}

/** The label of a person's property, or of a custom field given by id. */
export function fieldLabel(field: string, setup: Pick<Setup, 'fields'>, language: Language): string {
  const properties: Record<string, string> = vocabulary[language].property;
  return setup.fields.find(({ id }) => id === field)?.label ?? properties[field] ?? '';
}

export function remarkText(remark: Remark, setup: Pick<Setup, 'fields' | 'timeZone'>, language: Language): string {
  const t = translator(refusals, language);
  const text = t(remark.paper ? 'onPaper' : `remark.${remark.code}`, {
    time: clockTime(remark.at, setup.timeZone),
    by: remark.by || t('someoneElse'),
    field: fieldLabel(remark.field ?? '', setup, language),
  });
  return remark.entrance ? `${text} (${remark.entrance})` : text;
}
