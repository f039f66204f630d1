import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Turns Android's back button and the iOS back swipe into `stepBack` while `canStepBack` is true.
 * Returns the function that leaves the screen regardless.
 */
export function useStepBack(canStepBack: boolean, stepBack: () => void): () => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(canStepBack, ({ data: { action } }) => {
    const isBackAction = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBackAction && !isLeaving.current) stepBack();
    else navigation.dispatch(action);
  });

  return () => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
  };
}
