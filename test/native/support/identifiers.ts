export const APP_ID = 'app.doorlight';
export const APP_GROUP = `group.${APP_ID}`;
export const KEYCHAIN_GROUP = `$(AppIdentifierPrefix)${APP_ID}.shared`;
