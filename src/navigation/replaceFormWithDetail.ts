import { CommonActions, type NavigationState } from '@react-navigation/native';

const FORM_ROUTE_NAMES = ['Import', 'Edit'];

/** Closes Import and Edit and shows the interview, so that Back never returns to a finished form. */
export function replaceFormWithDetail(interviewId: string) {
  return (state: NavigationState) => {
    const baseRoutes = [...state.routes];
    while (FORM_ROUTE_NAMES.includes(baseRoutes[baseRoutes.length - 1].name)) {
      baseRoutes.pop();
    }
    const topParams: { interviewId?: string } = baseRoutes.at(-1)?.params ?? {};
    const detailRoute = { name: 'Detail', params: { interviewId } };
    const routes =
      topParams.interviewId === interviewId
        ? baseRoutes
        : [...baseRoutes.filter(route => route.name !== 'Detail'), detailRoute];
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
  };
}
