type Child = Node | string | false | undefined;

/** Strings become text nodes, so nothing that a user wrote is ever read as markup. */
export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties);
  // Chrome took `role` as a property only from version 103.
  if (properties.role) created.setAttribute('role', properties.role);
  created.append(...children.filter((child) => child !== false && child !== undefined));
  return created;
}

export function labelled(label: string, input: HTMLElement): HTMLElement {
  return element('label', { className: 'field' }, element('span', { className: 'caps' }, label), input);
}

export function problemLine(): HTMLElement {
  return element('p', { className: 'problem', role: 'alert' });
}
