/** The root stack's navigation object, typed without importing the navigator. */
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
