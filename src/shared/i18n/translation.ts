/** The keys of the English `Source`. `_one` forms are optional: many languages have no singular. */
export type Translation<Source> = {
  [Key in keyof Source as Exclude<Key, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & { [Key in keyof Source as Extract<Key, `${string}_one`>]?: string };
