import { defineTexts } from '../define-texts';

/** What a request can fail with, by code. The server answers in the caller's `Accept-Language`. */
export const errors = defineTexts(
  {
    unreachable: 'The server cannot be reached. Check your connection and try again.',
    invalid: 'The request is not valid: {{detail}}',
    not_signed_in: 'Your sign-in has ended. Sign in again.',
    wrong_credentials: 'Wrong login or password.',
    forbidden: 'Your role does not allow this.',
    not_found: 'This does not exist, or you have no access to it.',
    too_large: 'This is too large. The limit is {{limit}}.',
    too_fast: 'Too many attempts. Wait a moment and try again.',
    unavailable: 'The server cannot do this right now, and nothing was saved. Try again.',
    common_password: 'This is one of the most common passwords. Choose another.',
    login_taken: 'This login is taken. Choose another, or sign in.',
    invitation_required: 'You need an invitation link to create an account. Ask your producer for one.',
    link_invalid: 'This link no longer works. Ask for a new one.',
    unknown_login: 'No account has this login. Send them an invitation link instead.',
    last_producer: 'An event needs at least one producer.',
  },
  {
    unreachable: 'Sem resposta do servidor. Confira a conexão e tente de novo.',
    invalid: 'O pedido não é válido: {{detail}}',
    not_signed_in: 'Sua sessão terminou. Entre de novo.',
    wrong_credentials: 'Login ou senha incorretos.',
    forbidden: 'Sua função não permite isto.',
    not_found: 'Isto não existe, ou você não tem acesso.',
    too_large: 'Isto é grande demais. O limite é {{limit}}.',
    too_fast: 'Tentativas demais. Espere um pouco e tente de novo.',
    unavailable: 'O servidor não consegue fazer isto agora, e nada foi salvo. Tente de novo.',
    common_password: 'Esta é uma das senhas mais comuns. Escolha outra.',
    login_taken: 'Este login já está em uso. Escolha outro ou entre com ele.',
    invitation_required: 'Para criar uma conta é preciso um link de convite. Peça um à produção.',
    link_invalid: 'Este link não funciona mais. Peça um novo.',
    unknown_login: 'Nenhuma conta usa este login. Envie um link de convite.',
    last_producer: 'O evento precisa de pelo menos uma pessoa na produção.',
  },
);
