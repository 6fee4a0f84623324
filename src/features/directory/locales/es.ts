import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Directorio',
  search: 'Buscar oficinas y extensiones',
  switchboard: 'Central de {{campus}}',
  extension: 'Ext. {{extension}}',
  call: 'Llamar a {{name}}',
  mail: 'Escribir a {{name}}',
  dialHint: 'Marca la extensión por ti',
  noApp: 'No tienes ninguna app que abra {{target}}',
  noMatch: 'Sin resultados',
  noMatchHint: 'La central puede comunicarte.',
  emergency: {
    title: 'Urgencias',
    summary: 'Ambulancia, policía y ayuda',
    alwaysOpen: '24 h',
    address: 'Diles dónde estás',
    campus: 'En el campus',
    safetyCenter: 'Seguridad del campus',
    safetyCenterHint: 'Abrir su web',
    support: 'Líneas de ayuda',
  },
};
