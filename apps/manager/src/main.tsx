import { createRoot } from 'react-dom/client';
import { ignoreSecondClicks } from './kit/second-clicks';
import './look/install-look';
import { restoreLanguage } from './shell/language-choice';
import { Manager } from './shell/manager';

restoreLanguage();
ignoreSecondClicks();
const root = document.getElementById('root');
if (root) createRoot(root).render(<Manager />);
