import memoizeOne from 'memoize-one';
import { shallow } from 'zustand/shallow';

/** Keeps the last result while each argument is shallowly equal to the previous one. */
export function memoizeShallow<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  return memoizeOne(compute, (args, previousArgs) =>
    args.every((argument, index) => shallow(argument, previousArgs[index])),
  );
}
