import { StackRouter, type StackRouterOptions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { backTarget } from './backTarget';

/** A stack whose first screen, the list, is always there, and replaces the detail when it selects. */
export function splitRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const stack = StackRouter(options);
  return {
    ...stack,

    getRehydratedState(state, config) {
      const [list] = config.routeNames;
      if (state.routes[0]?.name === list) return stack.getRehydratedState(state, config);
      const details = state.routes.map(({ name, params }) => ({ name, params }));
      return stack.getRehydratedState({ routes: [{ name: list }, ...details] }, config);
    },

    getStateForAction(state, action, config) {
      const target = action.type === 'GO_BACK' && backTarget();
      // The way back leads to another tab, so it is for the tabs to take.
      if (target && !config.routeNames.includes(target)) return null;

      const [list, ...details] = state.routes;
      const comesFromDetail = details.some(({ key }) => key === action.source);
      if (action.type !== 'NAVIGATE' || (comesFromDetail && action.payload.name !== list.name)) {
        return stack.getStateForAction(state, action, config);
      }
      const { name, params = {} } = action.payload;
      const staysSelected =
        details[0]?.name === name && shallowEqual(details[0].params ?? {}, params);
      const routes = staysSelected ? [list, details[0]] : [list];
      return stack.getStateForAction(
        { ...state, routes, index: routes.length - 1 },
        action,
        config,
      );
    },
  };
}
