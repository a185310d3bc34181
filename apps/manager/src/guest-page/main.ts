import { failedWith, Http, standardNetwork, systemClock } from '@guestlist/client';
import { answerGuestPage, readGuestPage } from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import { ignoreSecondClicks } from '../kit/second-clicks';
import '../look/install-look';
import './answers.css';
import { element } from './element';
import './guest-page.css';
import { masthead } from './invitation';
import { showPreviews } from './preview';
import { show, showPage, type Exchange } from './show-page';
import { language, t } from './words';

const network = standardNetwork(() => () => undefined);
const http = new Http({ network, clock: systemClock }, '', language);

const exchange: Exchange = (people) => {
  const secret = location.hash.slice(1);
  return people.length === 0
    ? http.send(readGuestPage, { body: { secret } })
    : http.send(answerGuestPage, { body: { secret, people } });
};

async function load(): Promise<void> {
  show(element('p', { className: 'loading', role: 'status' }, t('loading')));
  try {
    showPage(await exchange([]), exchange);
  } catch (error) {
    if (failedWith(error, 400, 404)) return show(masthead(t('unavailable'), errors[language()].link_invalid));
    show(masthead(t('unavailable'), (error as Error).message), element('button', { onclick: load }, t('retry')));
  }
}

ignoreSecondClicks();
if (location.hash === '#preview') showPreviews();
else {
  addEventListener('hashchange', () => void load());
  void load();
}
