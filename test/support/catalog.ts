import { getCatalogPartCall, listCatalogUnitsCall } from '@nextbell/contract/offerings';
import { listCatalogSources } from '../../src/features/offerings/model/catalogSources';

/** Requests every part of a term as the app does, and returns the distinct offerings. */
export async function fetchCatalog(backend, identity, termId = '115-1') {
  const units = await backend.call(listCatalogUnitsCall, { termId }, identity);
  const offeringById = new Map();
  for (const source of listCatalogSources(units, '')) {
    const { offerings } = await backend.call(getCatalogPartCall, { termId, source }, identity);
    for (const offering of offerings) {
      if (!offeringById.has(offering.id)) offeringById.set(offering.id, offering);
    }
  }
  return [...offeringById.values()];
}
