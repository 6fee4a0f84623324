import { CAMPUS_IDS, normalizeText } from '@nextbell/contract';
import type { Unit } from '@nextbell/contract/classes';
import type { CatalogSource } from '@nextbell/contract/offerings';

function toSource({ id }: Unit): CatalogSource {
  return { kind: 'unit', id };
}

/** A department's tracks and graduate programs are units whose names start with the department's. */
export function isOwnUnit(unit: Pick<Unit, 'name'>, department: string): boolean {
  return department !== '' && normalizeText(unit.name).startsWith(normalizeText(department));
}

export function isDepartmentSource(
  source: CatalogSource | undefined,
  units: Unit[],
  department: string,
): boolean {
  return (
    source?.kind === 'unit' &&
    units.some(unit => unit.id === source.id && isOwnUnit(unit, department))
  );
}

/** In loading order. Teachers and rooms are last, as the slowest and least detailed sources. */
export function listCatalogSources(units: Unit[], department: string): CatalogSource[] {
  return [
    ...units.filter(unit => isOwnUnit(unit, department)).map(toSource),
    { kind: 'generalEducation' },
    ...units.filter(unit => !isOwnUnit(unit, department)).map(toSource),
    { kind: 'commonTeachers' },
    ...CAMPUS_IDS.map((id): CatalogSource => ({ kind: 'rooms', id })),
  ];
}
