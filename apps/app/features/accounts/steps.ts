import { router } from 'expo-router';

export type Step = 'create' | 'password' | 'recover' | 'code';

/** Each step is an entry in the history, so the browser's and Android's Back work. */
export function openStep(step: Step, sharedComputer: boolean) {
  router.push({ pathname: '/sign-in', params: sharedComputer ? { step, shared: '1' } : { step } });
}
