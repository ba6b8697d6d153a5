import { useRef, useState } from 'react';

import { describeProblem, type Problem } from '@/lib/account/problem';

export type ServerAction = {
  busy: boolean;
  problem: Problem | null;
  /** Does nothing while an earlier run is under way, so that Enter or autofill cannot send twice. */
  run(work: () => Promise<unknown>, onFailure?: (error: unknown) => void): Promise<void>;
};

export function useServerAction(): ServerAction {
  const running = useRef(false);
  const [state, setState] = useState<Omit<ServerAction, 'run'>>({ busy: false, problem: null });

  const run: ServerAction['run'] = async (work, onFailure) => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await work().then(
      () => null,
      (error: unknown) => {
        onFailure?.(error);
        return describeProblem(error);
      },
    );
    running.current = false;
    setState({ busy: false, problem });
  };
  return { ...state, run };
}
