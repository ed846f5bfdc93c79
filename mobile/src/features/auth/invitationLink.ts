import { create } from 'zustand';
import { forgetLaunchLink } from '../../services/launchLink';

export const useInvitationLink = create<{ code: string | null }>(() => ({ code: null }));

export function noteInvitationLink(url: string | null): void {
  const code = /\/invite\/?#(.+)$/.exec(url ?? '')?.[1];
  if (code) useInvitationLink.setState({ code });
}

export function dropInvitationLink(): void {
  if (useInvitationLink.getState().code === null) return;
  forgetLaunchLink();
  useInvitationLink.setState({ code: null });
}
