import {type RouteProp, useNavigation, useRoute} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackParamList, TabParamList} from './types';

type ParamList = StackParamList & TabParamList;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}

export function useRouteParams<Name extends keyof ParamList>(): ParamList[Name] {
  return useRoute<RouteProp<ParamList, Name>>().params as ParamList[Name];
}
