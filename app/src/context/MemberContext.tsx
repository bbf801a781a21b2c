import type { Profile } from '@b2b/domain';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { profileLoaded } from '../features/session';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useGetProfileQuery } from '../services/signInApi';

const MemberContext = createContext<Profile | null>(null);

/** The signed-in member, with their company's name and the supplier's settings. */
export function useMember(): Profile {
  const member = useContext(MemberContext);
  if (!member) throw new Error('useMember needs a MemberProvider');
  return member;
}

/** Shows its children only to a member, whose role and limit it rereads on start and foreground. */
export function MemberProvider({ children }: { children: ReactNode }): ReactElement | null {
  const dispatch = useAppDispatch();
  const member = useAppSelector(state => state.session.member);
  const { data: profile } = useGetProfileQuery(undefined, { skip: !member });
  useEffect(() => {
    if (profile) dispatch(profileLoaded(profile));
  }, [dispatch, profile]);
  return member && <MemberContext value={member}>{children}</MemberContext>;
}
