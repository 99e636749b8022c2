import { CommonActions, type NavigationState, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/constants/routes';

/** The screens that are finished with once a draft is queued or put aside. */
const FLOW_ROUTE_NAMES: string[] = [
  'Create',
  'Selfie',
  'Canvas',
  'Publish',
  'ModerationPending',
] satisfies (keyof RootStackParamList)[];

interface NextRoute {
  name: 'ModerationPending' | 'Create' | 'Canvas' | 'Publish';
  params?: { draftId: string };
}

/** Returns a function that replaces the flow's screens with one, so that Back leads to where it began. */
export function useReplaceFlow(): (nextRoute: NextRoute) => void {
  const navigation = useNavigation();
  return (nextRoute) =>
    navigation.dispatch((state: NavigationState) => {
      const routes = [...state.routes.filter(({ name }) => !FLOW_ROUTE_NAMES.includes(name)), nextRoute];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
}
