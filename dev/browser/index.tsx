import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { Desk } from './Desk';
import { browserDevice } from './standIns';
import { loadPhotoFiles } from './standIns/photoFiles';
import { loadSystemFont } from './standIns/systemFont';
import './desk.css';

void Promise.all([loadPhotoFiles(), loadSystemFont()]).then(() =>
  registerRootComponent(() => (
    <Desk>
      <App device={browserDevice} />
    </Desk>
  )),
);
