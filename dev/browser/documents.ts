import type { DocumentServices } from '@/device/documents';

export const documentServices: DocumentServices = {};
