import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  deniedTitle: 'Sin acceso a la cámara',
  deniedMessage: 'Permite la cámara en Ajustes para escanear. No se guardan imágenes.',
  unavailableTitle: 'Cámara no disponible',
  unavailableMessage: 'Quizá la usa otra app o el dispositivo no tiene.',
};
