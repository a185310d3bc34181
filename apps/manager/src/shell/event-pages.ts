import type { shellTexts } from '@guestlist/messages/manager-shell';
import {
  Activity,
  ScrollText,
  Columns3,
  Copy,
  List,
  Armchair,
  FileUp,
  History,
  IdCard,
  MailCheck,
  Settings,
  Share2,
  type LucideIcon,
} from 'lucide-react';
import type { ComponentType } from 'react';
import { lazyPage } from './lazy-page';

export type PageName = keyof typeof shellTexts.en.page;

/** An event's pages. The navigation lists them in the order of their titles in `shellTexts.page`. */
// prettier-ignore
export const eventPages: Partial<Record<PageName, { icon: LucideIcon; Page: ComponentType }>> = {
  rsvp: { icon: MailCheck, Page: lazyPage(() => import('../rsvp/rsvp-page'), 'RsvpPage') },
  import: { icon: FileUp, Page: lazyPage(() => import('../import/import-page'), 'ImportPage') },
  seating: { icon: Armchair, Page: lazyPage(() => import('../seating/seating-page'), 'SeatingPage') },
  staff: { icon: IdCard, Page: lazyPage(() => import('../staff/staff-page'), 'StaffPage') },
  share: { icon: Share2, Page: lazyPage(() => import('../share/share-page'), 'SharePage') },
  history: { icon: History, Page: lazyPage(() => import('../history/history-page'), 'HistoryPage') },
  guests: { icon: List, Page: lazyPage(() => import('../guests/guests-page'), 'GuestsPage') },
  duplicates: { icon: Copy, Page: lazyPage(() => import('../duplicates/duplicates-page'), 'DuplicatesPage') },
  fields: { icon: Columns3, Page: lazyPage(() => import('../fields/fields-page'), 'FieldsPage') },
  live: { icon: Activity, Page: lazyPage(() => import('../live/live-page'), 'LivePage') },
  report: { icon: ScrollText, Page: lazyPage(() => import('../report/report-page'), 'ReportPage') },
  settings: { icon: Settings, Page: lazyPage(() => import('../events/settings-page'), 'SettingsPage') },
};
