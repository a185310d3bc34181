/** Recognises what the door seldom needs: identity numbers, e-mails, addresses and birth dates. */
import { fold } from '../text/fold';

const anyWord = (words: string): RegExp => new RegExp(`\\b(?:${words.split(/,\s+/).join('|')})s?\\b`);

const IDENTITY_LABEL = anyWord(`cpf, c p f, rg, r g, cnpj, cnh, rne, nif, dni, cuit, cuil, curp, ssn, identidade,
  identidad, identity, identificacao, cedula, passaporte, pasaporte, passport, doc, documento?, social security,
  (?:national|tax|government|photo) id, id (?:number|no|card), driv\\w+ (?:s )?licen[cs]e`);
const OTHER_LABEL = anyWord(`e ?mail, correo, correio eletronico, endereco, logradouro, rua, cep, complemento, morada,
  direccion, domicilio, address(?:es)?, street, zip, zipcode, postcode, postal,
  nascimento, nasc, nacimiento, aniversario, birth, birthday, birthdate, dob, d o b, born`);

const wordsIn = (label: string): string => fold(label.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ');

export function isIdentityLabel(label: string): boolean {
  return IDENTITY_LABEL.test(wordsIn(label));
}

export const EMAIL = /([^\s@,;:<>()]{1,64})@[^\s@,;:<>().]{1,63}(?:\.[\w-]{2,63})+/;
const CPF = /\b\d{3}\.\d{3}\.\d{3}-\d\d\b/;
const CNPJ = /\b\d\d\.\d{3}\.\d{3}\/\d{4}-\d\d\b/;
const RG = /\b\d\d?\.\d{3}\.\d{3}-[\dx]\b/i;
const SOCIAL_SECURITY = /\b\d{3}-\d\d-\d{4}\b/;
const POSTCODE = /\b\d{5}-\d{3}\b|, [A-Z]{2} \d{5}\b/;
const STREET_THEN_NUMBER = /\b(?:rua|r\.|av\.?|avenida|alameda|travessa|estrada|rodovia|pra[cç]a|calle) \D{2,60}\d/i;
const NUMBER_THEN_STREET = /\b\d{1,5} [\w .]{2,40} (?:st|street|ave|avenue|rd|road|blvd|lane|drive|way|court)\b/i;
const SHAPES = [CPF, CNPJ, RG, SOCIAL_SECURITY, POSTCODE, STREET_THEN_NUMBER, NUMBER_THEN_STREET];
const DATE = /^(?:(\d{4})-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-](\d{4}))$/;

/** Eleven bare digits are a CPF if the last two are its check digits. */
function isBareCpf(value: string): boolean {
  if (!/^\d{11}$/.test(value)) return false;
  return [9, 10].every((length) => {
    let sum = 0;
    for (let at = 0; at < length; at++) sum += Number(value[at]) * (length + 1 - at);
    return ((sum * 10) % 11) % 10 === Number(value[length]);
  });
}

/** Dates of arrival, payment or reply fall in the event's year or the one before. */
function isBirthDate(value: string, eventStart: number): boolean {
  const [, yearFirst, yearLast] = DATE.exec(value) ?? [];
  const year = yearFirst ?? yearLast;
  return year !== undefined && Number(year) < new Date(eventStart).getUTCFullYear() - 1;
}

export function isSensitiveValue(value: string, eventStart: number): boolean {
  if (value.includes('@') && EMAIL.test(value)) return true;
  if (value.length < 8 || !/\d/.test(value)) return false;
  return isBareCpf(value) || isBirthDate(value, eventStart) || SHAPES.some((shape) => shape.test(value));
}

/** Real columns are untidy, so a third of the values is enough. */
export function isSensitiveField(label: string, values: readonly string[] = [], eventStart = 0): boolean {
  if (isIdentityLabel(label) || OTHER_LABEL.test(wordsIn(label))) return true;
  const sensitive = values.filter((value) => isSensitiveValue(value, eventStart)).length;
  return sensitive > 0 && sensitive * 3 >= values.length;
}
