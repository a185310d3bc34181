import { linkPaths } from '@guestlist/domain';
import { createRoot } from 'react-dom/client';
import './look/install-look';
import { restoreLanguage } from './shell/language-choice';
import { lazyPage } from './shell/lazy-page';

// The client's page opens on a phone from a chat, and needs none of the manager's code.
const Page =
  location.pathname === linkPaths.client
    ? lazyPage(() => import('./client-page/client-page'), 'ClientPage')
    : lazyPage(() => import('./shell/manager'), 'Manager');

restoreLanguage();
const root = document.getElementById('root');
if (root) createRoot(root).render(<Page />);
