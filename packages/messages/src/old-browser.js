// Plain JavaScript, since Vite's configs load it through Node.

/** The oldest browsers that every page is built for. Safari's number is also that of iOS. */
export const oldestBrowsers = { safari: '15.4', chrome: '99', firefox: '104' };
const { safari, chrome, firefox } = oldestBrowsers;

const oldBrowserTexts = {
  en: {
    title: 'This browser is too old',
    detail: `Update it, or open the link on another device. This page needs iOS or Safari ${safari}, Chrome ${chrome} or Firefox ${firefox}, or later.`,
  },
  'pt-BR': {
    title: 'Este navegador é antigo demais',
    detail: `Atualize-o ou abra o link em outro aparelho. Esta página precisa do iOS ou Safari ${safari}, Chrome ${chrome} ou Firefox ${firefox}, ou mais recente.`,
  },
};

/**
 * Every page loads this beside its own scripts, which an old browser cannot even parse. So it is written in ES5, and
 * kept as text, which no build tool modernises. Together, the features that it asks for first came in the versions above.
 */
export const oldBrowserScript = `(function () {
  if (window.BroadcastChannel && window.structuredClone && [].findLast && Intl.supportedValuesOf) return;
  var texts = ${JSON.stringify(oldBrowserTexts)};
  var language = /^pt/.test(navigator.language) ? 'pt-BR' : 'en';
  function add(parent, tag, text) {
    var element = parent.appendChild(document.createElement(tag));
    element.textContent = text;
    return element;
  }
  function show() {
    add(document.head, 'style', 'body > :not(#old-browser) { display: none !important }' +
      '#old-browser { position: fixed; top: 0; right: 0; bottom: 0; left: 0; padding: 15% 24px;' +
      'background: #fbf7ee; color: #171213; font: 18px/1.5 Georgia, serif; text-align: center }');
    var notice = add(document.body, 'div', '');
    notice.id = 'old-browser';
    notice.lang = language;
    add(notice, 'h1', texts[language].title);
    add(notice, 'p', texts[language].detail);
  }
  if (document.body) show();
  else document.addEventListener('DOMContentLoaded', show);
})();
`;
