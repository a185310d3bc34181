/**
 * Equal for a phone as we store it and as WhatsApp reports it. WhatsApp may leave out Brazil's ninth digit, add a 1
 * to Mexico's numbers, and give Argentina's with or without their 9.
 */
export function phoneKey(phone: string): string {
  return phone
    .replace(/\D/g, '')
    .replace(/^(55\d\d)(?=[6-9]\d{7}$)/, (start) => `${start}9`)
    .replace(/^521(?=\d{10}$)/, '52')
    .replace(/^549(?=\d{10}$)/, '54');
}

/** Opens a chat in the user's own WhatsApp, with `text` as a draft. The shorter wa.me is reported to corrupt emoji. */
export function chatUrl(phone: string, text: string): string {
  return `https://api.whatsapp.com/send?phone=${phone.replace(/\D/g, '')}&text=${encodeURIComponent(text)}`;
}
