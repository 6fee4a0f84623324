import type { Runtime } from './createRuntime';

/** A feature's work that runs without a screen, while a student is signed in. */
export interface Service {
  /** Runs after launch. Returns a function that stops the service. */
  start?: (runtime: Runtime) => () => void;
  /** Runs when the system grants background time. */
  refresh?: (runtime: Runtime) => Promise<void>;
}
