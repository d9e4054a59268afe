// First, because ids need random values and Hermes has none of its own.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = createPhoneServices();

function Reelember() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Reelember);
