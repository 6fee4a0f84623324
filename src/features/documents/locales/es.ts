import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Documentos',
  certificate: {
    title: 'Certificado de estudiante',
    purpose: 'Acredita que estudias este semestre',
  },
  transcript: {
    title: 'Expediente',
    purpose: 'Tus notas finales, como referencia',
  },
  confirmation: {
    title: 'Comprobante de matrícula',
    purpose: 'Tus materias de este semestre',
  },
  download: 'Bajar PDF',
  view: 'Ver',
  update: 'Actualizar la copia',
  saved: 'Guardado: {{time}}',
  earlierTerm: 'De un semestre anterior',
  offline: 'Puedes abrir los ya guardados.',
  note: 'Son los PDF de la universidad. Quedan en este teléfono para usarlos sin conexión hasta que cierres sesión.',
};
