export { DoorSignScreen } from './screens/DoorSignScreen/DoorSignScreen';
export { DoorSignSetupScreen } from './screens/DoorSignSetupScreen/DoorSignSetupScreen';
export { PeopleScreen } from './screens/PeopleScreen/PeopleScreen';
export { startStatusAnnouncer } from './services/statusAnnouncer';
export { createDoorSignStore, DoorSignContext, type DoorSignStore } from './store/doorSignStore';
