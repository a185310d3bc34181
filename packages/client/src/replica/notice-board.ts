import type { EventList } from '@guestlist/domain';
import type { StorageWrite } from '../platform';
import { noticeWithoutErased, type Notice } from './notices';

/** A user's undismissed notices on one event. Each change returns the write that keeps the disk in step. */
export class NoticeBoard {
  /** A new array after every change. */
  notices: readonly Notice[] = [];

  constructor(readonly prefix: string) {}

  load(records: [key: string, value: string][]): void {
    this.notices = records.map(([, text]) => JSON.parse(text) as Notice);
  }

  add(notice: Notice): StorageWrite {
    this.notices = [...this.notices.filter(({ id }) => id !== notice.id), notice];
    return this.storing([notice]);
  }

  storing(notices = this.notices): StorageWrite {
    return { put: notices.map((notice) => [this.prefix + notice.id, JSON.stringify(notice)]) };
  }

  forgetErased(list: EventList): StorageWrite {
    this.notices = this.notices.map((notice) => noticeWithoutErased(list, notice));
    return this.storing();
  }

  remove(isRemoved: (notice: Notice) => boolean): StorageWrite {
    const remove = this.notices.filter(isRemoved).map(({ id }) => this.prefix + id);
    this.notices = this.notices.filter((notice) => !isRemoved(notice));
    return { remove };
  }
}
