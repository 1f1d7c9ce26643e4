import {HistoryScene} from 'scenes/history';
import {HistoryPreloader} from 'scenes/history/HistoryPreloader';
import type {Feature} from '../types';

export const historyFeature: Feature = {tabs: {History: HistoryScene}, Provider: HistoryPreloader};
