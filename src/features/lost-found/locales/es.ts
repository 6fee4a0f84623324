import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Extravíos',
  search: 'Buscar objetos',
  prompt: '¿Perdiste algo?',
  watchHint: 'Te avisamos si publican un objeto que coincida.',
  watch: 'Avisarme',
  watchList: 'Lo que busco',
  editWatchList: 'Editar mi lista',
  keywordExample: 'p. ej., 傘, AirPods',
  match: 'Coincide',
  matchCount_one: '{{count}} posible coincidencia',
  matchCount_other: '{{count}} posibles coincidencias',
  noMatch: 'Nada por ahora',
  description: 'Descripción',
  foundLocation: 'Lugar',
  foundDate: 'Fecha',
  claimLocation: 'Recoger en',
  readNotice: 'Leer el aviso',
  empty: 'No hay objetos publicados',
  emptyHint: 'No todo se publica. Pregunta en la oficina más cercana a donde lo perdiste.',
  findOffice: 'Buscar oficina',
  alertDescription: 'Si un objeto coincide con tu lista',
};
