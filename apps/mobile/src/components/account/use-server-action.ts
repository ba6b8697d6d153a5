import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { describeProblem, type Problem } from '@/lib/account/problem';
import { NO_CONNECTION } from '@/lib/api/call-error';

export type ServerAction = {
  busy: boolean;
  problem: Problem | null;
  /** Does nothing while an earlier run is under way, so that Enter or autofill cannot send twice. */
  run(work: () => Promise<unknown>, onFailure?: (error: unknown) => void): Promise<void>;
  /** For navigation after a slow call, by when the organizer may be on another screen. */
  ifStillHere(then: () => void): void;
  /** Gives a way for the running work to say that its reply was lost, and that it is finding out. */
  inDoubt(whether: string): () => void;
};

export function useServerAction(): ServerAction {
  const running = useRef(false);
  const here = useRef(false);
  const [state, setState] = useState<Pick<ServerAction, 'busy' | 'problem'>>({
    busy: false,
    problem: null,
  });
  useFocusEffect(
    useCallback(() => {
      here.current = true;
      return () => void (here.current = false);
    }, []),
  );

  const run: ServerAction['run'] = async (work, onFailure) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await work().then(
      () => null,
      (error: unknown) => {
        if (here.current) onFailure?.(error);
        return describeProblem(error);
      },
    );
    running.current = false;
    setState({ busy: false, problem });
    if (problem && !here.current) showToast(problem.title, { tone: 'red', detail: problem.detail });
  };

  return {
    ...state,
    run,
    ifStillHere: (then) => void (here.current && then()),
    inDoubt: (whether) => () => {
      const detail = `It is not yet known whether ${whether}. The app will say as soon as the server answers.`;
      setState({ busy: true, problem: { title: NO_CONNECTION, detail } });
    },
  };
}
