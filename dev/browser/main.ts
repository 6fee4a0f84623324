import { campusData as shippedCampusData } from '@nextbell/contract/campus/data';
import { AppRegistry } from 'react-native';
import { registerApp } from '@/app/registerApp';
import { name } from '../../app.json';
import { devCampusData } from '../campusData';
import { createBrowserDevice } from './device';
import { getScene } from './scene';

registerApp(name, {
  device: createBrowserDevice(),
  campusData: getScene('campusData') === 'shipped' ? shippedCampusData : devCampusData,
  loadFirebase: async () => (await import('./firebase')).createBrowserFirebaseClients(),
});
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
