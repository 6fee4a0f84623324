import type { DocumentServices } from '../documents';

export const documentServices: DocumentServices = {};
