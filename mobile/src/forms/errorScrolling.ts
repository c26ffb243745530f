import { useContext, useEffect, useEffectEvent, useRef, type Ref } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';
import { ScrollToViewContext } from '../components/screen/ScrollContent';

// One count serves all forms, because only one is submitted at a time.
const useScrollRequestCount = create(() => 0);

/** Call it once a submitted form's errors are rendered. Errors that appear while the user types scroll nothing. */
export function scrollToFirstError(): void {
  useScrollRequestCount.setState(requestCount => requestCount + 1);
}

/** Returns the ref of a field's view, which `scrollToFirstError` reveals while the field has an error. */
export function useErrorScrollTarget(hasError: boolean): Ref<View> {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  const requestCount = useScrollRequestCount();
  const revealError = useEffectEvent(() => {
    if (hasError && viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  });

  useEffect(() => revealError(), [requestCount]);

  return viewRef;
}
