// Only the modules that launch needs. Import any other module by subpath, e.g.
// `@nextbell/contract/transit`, so that its schemas are built on first use.
export * from './call';
export * from './campus/types';
export * from './course';
export * from './errors';
export * from './schoolTime';
export * from './student';
export * from './text';
