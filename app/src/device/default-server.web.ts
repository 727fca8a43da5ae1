export const defaultServerUrl = window.location.origin;

export const canChangeServer = false;
