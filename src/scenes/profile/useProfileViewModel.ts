import {useState} from 'react';
import {useSignOut} from 'data/queries/auth';
import {useCurrentUser} from 'data/queries/currentUser';
import {useUnsentEndCount} from 'data/realtime/useUnsentEndCount';
import {useAppDispatch, useAppSelector} from 'data/store';
import {type Preferences, updatePreferences} from 'data/store/preferences';

type SheetName = 'name' | 'language' | 'theme' | 'signOut';

export function useProfileViewModel() {
  const dispatch = useAppDispatch();
  const [visibleSheet, setVisibleSheet] = useState<SheetName>();
  return {
    user: useCurrentUser(),
    preferences: useAppSelector(state => state.preferences),
    unsentEndCount: useUnsentEndCount(),
    signOut: useSignOut(),
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(undefined),
    changePreferences(update: Partial<Preferences>) {
      dispatch(updatePreferences(update));
      setVisibleSheet(undefined);
    },
  };
}
