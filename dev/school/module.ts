import type { HttpBindings } from '@hono/node-server';
import type { Context, Hono } from 'hono';
import type { Student } from './data/students';
import type { SchoolState } from './state';

export interface SchoolEnv {
  Bindings: HttpBindings;
  Variables: {
    state: SchoolState;
    /** Set for SIS pages only. */
    student: Student;
  };
}

export type SchoolApp = Hono<SchoolEnv>;
export type SchoolContext = Context<SchoolEnv>;

export interface MenuEntry {
  id: string;
  label: string;
  /** Relative to the SIS root. */
  path: string;
  isPerTerm?: boolean;
}

/** One area of the mock school. */
export interface SchoolModule {
  menu?: MenuEntry[];
  /** The functions' settings that point at this module's routes. */
  createSettings?: (schoolUrl: string) => Record<string, string>;
  /** Routes below the SIS root, reached only with a valid session. */
  registerSisPages?: (sis: SchoolApp) => void;
  /** Routes below the server root: other sites, feeds and `/control/` endpoints. */
  registerRoutes?: (app: SchoolApp) => void;
}

/** The request's query parameters and text form fields. */
export async function readFields(
  context: SchoolContext,
): Promise<Record<string, string | undefined>> {
  const formEntries = Object.entries(await context.req.parseBody());
  const textEntries = formEntries.filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  return { ...context.req.query(), ...Object.fromEntries(textEntries) };
}
