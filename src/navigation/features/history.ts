import {HistoryScene} from 'scenes/history';
import type {Feature} from '../types';

export const historyFeature: Feature = {tabs: {History: HistoryScene}};
