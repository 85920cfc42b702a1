import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { Desk } from './Desk';
import { browserDevice } from './standIns';
import { loadPhotoFiles } from './standIns/photoFiles';
import './desk.css';

void loadPhotoFiles().then(() =>
  registerRootComponent(() => (
    <Desk>
      <App device={browserDevice} />
    </Desk>
  )),
);
