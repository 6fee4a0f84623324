import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Traducción',
  enable: 'Traducir contenido oficial',
  enableHint: 'Noticias, eventos, temarios y más. Descarga hasta unos 60 MB.',
  chineseActive: 'Disponible si la app no está en chino',
  privacy:
    'El Traductor de Google funciona en este teléfono y el texto no sale de él. Puede fallar: revisa las fechas en el original.',
  download: 'Descargar el idioma',
  downloading: 'Descargando… {{percent}}%',
  downloadFailed: 'Falló la descarga. Revisa tu conexión.',
  ready: 'Listo, aun sin conexión',
  remove: 'Quitar el idioma',
  translated: 'Traducido por Google',
  original: 'Texto original',
  showOriginal: 'Ver original',
  showTranslation: 'Ver traducción',
};
