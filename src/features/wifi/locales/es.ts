import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Wi-Fi',
  network: 'Red',
  username: 'Usuario',
  serverCheck: 'Verifica el certificado de {{server}} antes de enviar tu contraseña',
  setUp: 'Configurar Wi-Fi',
  otherPassword: 'Usar otra contraseña',
  password: 'Contraseña Wi-Fi',
  passwordUse: 'Solo va a los ajustes Wi-Fi del teléfono.',
  result: {
    saved: {
      title: 'Red guardada',
      message: 'Tu teléfono se conectará cuando tenga señal.',
    },
    cancelled: {
      title: 'No se guardó nada',
      message: 'Reintenta y acepta cuando el teléfono pregunte.',
    },
    unsupported: {
      title: 'Requiere Android 11 o posterior',
      message: 'Sigue la guía de abajo.',
    },
    failed: {
      title: 'No se pudo guardar la red',
      message: 'Reintenta o sigue la guía de abajo.',
    },
  },
  noNetwork: {
    title: 'Conéctate con una guía',
    message:
      'La configuración rápida requiere el certificado de red oficial, que Nextbell no tiene.',
  },
  guides: 'Guías',
  guide: {
    campus: {
      title: 'Red del campus',
      summary: 'Desde los ajustes del teléfono',
    },
    eduroam: {
      title: 'eduroam',
      summary: 'En universidades de todo el mundo',
    },
    tanet: {
      title: 'TANetRoaming',
      summary: 'En otros centros de Taiwán',
    },
    public: {
      title: 'Wi-Fi público',
      summary: 'En estaciones, bibliotecas y cafés',
    },
  },
  step: {
    askSchool: 'Pide a la universidad el nombre de la red y del servidor.',
    askRoaming: 'Pregunta a la universidad si tu cuenta admite roaming y cuál es su dominio.',
    chooseCampus: 'Elige esa red en los ajustes Wi-Fi del teléfono.',
    chooseEduroam: 'Elige eduroam en los ajustes Wi-Fi del teléfono.',
    chooseTanet: 'Elige TANetRoaming en los ajustes Wi-Fi del teléfono.',
    choosePublic: 'Confirma el nombre de la red en un cartel o con el personal y conéctate.',
    enterAccount: 'Escribe tu cuenta y contraseña académicas.',
    enterRoamingAccount: 'Escribe tu cuenta como ID@dominio y tu contraseña.',
    certificateIos: 'Toca Confiar solo si el certificado coincide con el de la universidad.',
    certificateAndroid:
      'Elige el certificado CA que indique la universidad y pon su servidor como dominio.',
    openPortal: 'Espera la página de acceso o abre cualquier web para verla.',
    keepPassword: 'Acepta las condiciones. Nunca pongas aquí tu contraseña académica.',
  },
  warning: {
    certificate: {
      title: 'Verifica siempre el certificado',
      message: 'Una red falsa con el mismo nombre podría robar tu contraseña.',
    },
    openNetwork: {
      title: 'Esta red no está cifrada',
      message: 'Escribe contraseñas solo en páginas con https.',
    },
  },
};
