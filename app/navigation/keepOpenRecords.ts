import { StackActions, type CommonActions, type NavigationAction, type NavigationState, type Router } from '@react-navigation/native';

type Navigate = Extract<ReturnType<typeof CommonActions.navigate>, { type: 'NAVIGATE' }>;

/** Opens another record above the one in front. Left alone, the stack would reuse that screen and drop what was typed on it. */
export function keepOpenRecords<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      if (action.type !== 'NAVIGATE' || state.index === 0) return stack.getStateForAction(state, action, options);
      const { name, params } = (action as Navigate).payload;
      const front = state.routes[state.index];
      const isAnother = name === front?.name && JSON.stringify(params) !== JSON.stringify(front.params);
      return stack.getStateForAction(state, isAnother ? (StackActions.push(name, params) as Action) : action, options);
    },
  };
}
