import type { CatalogPart, Offering } from '@nextbell/contract/offerings';
import { sumBy } from 'es-toolkit/math';

export interface Catalog {
  /** Distinct, with the student's own department first. */
  offerings: Offering[];
  offeringById: ReadonlyMap<string, Offering>;
  /** From 0 to 1. */
  loadedFraction: number;
  isComplete: boolean;
  skippedRowCount: number;
}

/** `parts` has null for each part that has not arrived. */
export function buildCatalog(parts: (CatalogPart | null)[]): Catalog {
  const loadedParts = parts.filter(part => part !== null);
  const offeringById = new Map<string, Offering>();
  for (const offering of loadedParts.flatMap(part => part.offerings)) {
    // Several parts can list one course. Only a copy from the offerings page has an English name.
    const existing = offeringById.get(offering.id);
    if (!existing || (!existing.nameEn && offering.nameEn)) offeringById.set(offering.id, offering);
  }
  const loadedFraction = loadedParts.length / Math.max(parts.length, 1);
  return {
    offerings: [...offeringById.values()],
    offeringById,
    loadedFraction,
    isComplete: loadedFraction === 1,
    skippedRowCount: sumBy(loadedParts, part => part.skippedRowCount),
  };
}
