import type {PropsWithChildren} from 'react';
import {useHistoryPreload} from 'data/queries/history';

export function HistoryPreloader({children}: PropsWithChildren) {
  useHistoryPreload();
  return children;
}
