import { element } from './element';
import { t } from './words';

/** A cover and a few occasions push the form off a phone's screen. This floats there until the form is in sight. */
export function shortcutTo(form: HTMLElement): HTMLElement {
  function goThere(): void {
    form.querySelector('h2')?.focus();
    form.scrollIntoView();
  }
  const button = element('button', { className: 'main shortcut', hidden: true, onclick: goThere }, t('answer'));
  const watcher = new IntersectionObserver(
    (entries) => {
      for (const entry of entries) button.hidden = entry.isIntersecting || entry.boundingClientRect.top <= 0;
    },
    { root: document, rootMargin: '0px 0px -10% 0px' },
  );
  watcher.observe(form);
  return button;
}
