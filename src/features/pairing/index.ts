export { PairingServiceContext } from './hooks/usePairingService';
export { NamePersonScreen } from './screens/NamePersonScreen/NamePersonScreen';
export { ScanScreen } from './screens/ScanScreen/ScanScreen';
export { createCodeErrorToast } from './services/codeErrorToast';
export { parsePairingCode } from './services/pairingCode';
export { createPairingService, type PairingService } from './services/pairingService';
