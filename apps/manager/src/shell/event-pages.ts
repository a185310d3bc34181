import type { shellTexts } from '@guestlist/messages/manager-shell';
import {
  Activity,
  ScrollText,
  Columns3,
  Copy,
  List,
  LayoutDashboard,
  Armchair,
  FileUp,
  History,
  IdCard,
  Laptop,
  MailCheck,
  MessageSquareText,
  Palette,
  Printer,
  Settings,
  Share2,
  UsersRound,
  type LucideIcon,
} from 'lucide-react';
import { lazyPart, type LazyPart } from '../kit/lazy-part';

export type PageName = keyof typeof shellTexts.en.page;

interface SideBarGroup {
  phase?: keyof typeof shellTexts.en.phase;
  /** An entry is a page, and then the pages that unfold under it while one of them is open. */
  entries: PageName[][];
}

/** Keep it to twelve entries, so that it can be taken in at a glance. */
export const sideBar: SideBarGroup[] = [
  { entries: [['overview']] },
  {
    phase: 'before',
    entries: [
      ['guests', 'import', 'duplicates', 'fields'],
      ['share'],
      ['hosts'],
      ['rsvp', 'messages', 'look'],
      ['seating'],
    ],
  },
  { phase: 'during', entries: [['print'], ['staff', 'venue'], ['live']] },
  { phase: 'after', entries: [['report']] },
  { entries: [['history'], ['settings']] },
];

interface EventPage {
  icon: LucideIcon;
  /** Set on a page that shows one occasion at a time. */
  opensOn?: 'main' | 'underWay';
  /** A laptop at the venue says so in place of the page. */
  staysAtHome?: true;
  Page: LazyPart;
}

// prettier-ignore
export const eventPages: Record<PageName, EventPage> = {
  overview: { icon: LayoutDashboard, opensOn: 'main', Page: lazyPart(async () => (await import('../overview/overview-page')).OverviewPage) },
  rsvp: { icon: MailCheck, staysAtHome: true, Page: lazyPart(async () => (await import('../rsvp/rsvp-page')).RsvpPage) },
  look: { icon: Palette, Page: lazyPart(async () => (await import('../look-editor/look-page')).LookPage) },
  messages: { icon: MessageSquareText, staysAtHome: true, Page: lazyPart(async () => (await import('../messages/messages-page')).MessagesPage) },
  import: { icon: FileUp, staysAtHome: true, Page: lazyPart(async () => (await import('../import/import-page')).ImportPage) },
  seating: { icon: Armchair, opensOn: 'main', Page: lazyPart(async () => (await import('../seating/seating-page')).SeatingPage) },
  print: { icon: Printer, opensOn: 'main', Page: lazyPart(async () => (await import('../print/print-page')).PrintPage) },
  staff: { icon: IdCard, Page: lazyPart(async () => (await import('../staff/staff-page')).StaffPage) },
  venue: { icon: Laptop, Page: lazyPart(async () => (await import('../venue/venue-page')).VenuePage) },
  share: { icon: Share2, staysAtHome: true, Page: lazyPart(async () => (await import('../share/share-page')).SharePage) },
  hosts: { icon: UsersRound, opensOn: 'main', Page: lazyPart(async () => (await import('../hosts/hosts-page')).HostsPage) },
  history: { icon: History, Page: lazyPart(async () => (await import('../history/history-page')).HistoryPage) },
  guests: { icon: List, opensOn: 'main', Page: lazyPart(async () => (await import('../guests/guests-page')).GuestsPage) },
  duplicates: { icon: Copy, Page: lazyPart(async () => (await import('../duplicates/duplicates-page')).DuplicatesPage) },
  fields: { icon: Columns3, Page: lazyPart(async () => (await import('../fields/fields-page')).FieldsPage) },
  live: { icon: Activity, opensOn: 'underWay', Page: lazyPart(async () => (await import('../live/live-page')).LivePage) },
  report: { icon: ScrollText, opensOn: 'main', Page: lazyPart(async () => (await import('../report/report-page')).ReportPage) },
  settings: { icon: Settings, Page: lazyPart(async () => (await import('../events/settings-page')).SettingsPage) },
};
