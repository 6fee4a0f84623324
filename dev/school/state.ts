import { DEFAULT_NOW } from '../environment';

export type Fault =
  'none' | 'down' | 'hang' | 'busy' | 'garbage' | 'truncated' | 'oversized' | 'login-page';

/** The behavior that tests and preview scenes set through `POST /control/config`. */
export interface SchoolConfig {
  fault: Fault;
  /** `fault` applies to the paths that contain this substring. */
  faultPath: string;
  /** `fault` starts once this many requests have been received since the last reset. */
  faultStartIndex: number;
  latencyMs: number;
  /** The mock's clock minus the system clock. */
  clockOffsetMs: number;
  passwordOverrides: Record<string, string>;
  accountStatus: 'active' | 'locked' | 'password-expired';
  hiddenMenuIds: string[];
  /** Fixed response bodies, keyed by path suffix. */
  responseOverrides: Record<string, string>;
}

export interface SchoolState {
  config: SchoolConfig;
  studentIdBySessionId: Map<string, string>;
  requestPaths: string[];
}

export function createSchoolState(): SchoolState {
  return {
    config: {
      fault: 'none',
      faultPath: '',
      faultStartIndex: 0,
      latencyMs: 0,
      clockOffsetMs: DEFAULT_NOW - Date.now(),
      passwordOverrides: {},
      accountStatus: 'active',
      hiddenMenuIds: [],
      responseOverrides: {},
    },
    studentIdBySessionId: new Map(),
    requestPaths: [],
  };
}

export function getNow(state: SchoolState): number {
  return Date.now() + state.config.clockOffsetMs;
}

/** Declares module-private mutable state that `POST /control/reset` discards. */
export function defineStateSlice<Slice>(
  create: (state: SchoolState) => Slice,
): (state: SchoolState) => Slice {
  const sliceByState = new WeakMap<SchoolState, Slice>();
  return state => {
    const slice = sliceByState.get(state) ?? create(state);
    sliceByState.set(state, slice);
    return slice;
  };
}
