import type { OpenInvitation } from '@guestlist/domain';
import { staffTexts } from '@guestlist/messages/staff-page';
import { useLanguage, useTexts } from '../language';

/** How an invitation reads in a list. */
export function useInvitationWording(): (invitation: OpenInvitation) => { name: string; details: string[] } {
  const t = useTexts(staffTexts);
  const language = useLanguage();
  return ({ role, madeBy, expiresAt }) => {
    const when = new Date(expiresAt).toLocaleString(language, {
      day: 'numeric',
      month: 'short',
      hour: 'numeric',
      minute: '2-digit',
    });
    return {
      name: t(role ? `as.${role}` : 'open.account'),
      details: [...(madeBy ? [t('open.by', { name: madeBy })] : []), t('open.until', { when })],
    };
  };
}
