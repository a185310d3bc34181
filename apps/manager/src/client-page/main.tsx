import { ClientContext, currentLanguage, FeedbackContext } from '@guestlist/client/react';
import { createRoot } from 'react-dom/client';
import { ignoreSecondClicks } from '../kit/second-clicks';
import '../look/install-look';
import { restoreLanguage } from '../shell/language-choice';
import { ClientPage } from './client-page';
import { LinkSession } from './link-session';
import { feedback } from './toast';

restoreLanguage();
ignoreSecondClicks();
// A new link pasted over the old one changes only the fragment, which loads nothing by itself.
addEventListener('hashchange', () => location.reload());

// Entering starts before anything is drawn, so that the list is on its way meanwhile.
const link = new LinkSession(location.hash.slice(1));
// A browser's first date takes it long to write, and here that passes while the server is awaited.
new Date().toLocaleString(currentLanguage(), { timeZone: 'UTC', dateStyle: 'long', timeStyle: 'short' });

const root = document.getElementById('root');
if (root) {
  createRoot(root).render(
    <ClientContext value={link.client}>
      <FeedbackContext value={feedback}>
        <ClientPage link={link} />
      </FeedbackContext>
    </ClientContext>,
  );
}
